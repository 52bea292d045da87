import { aReminder, aVehicle } from '../../support/records';
import { button, choose, expect, fillIn } from '../support/app';
import { goTo, press, pressAll, pressInMenu } from '../support/pressing';
import { save, today } from '../support/steps';

export default function reminders() {
  const cars = ['Clio', 'Polo', 'Yaris'].map((name) => aVehicle({ name }));
  const copied = [
    ['oil', 'Oil change'],
    ['inspection', 'Inspection'],
    ['service', 'Service'],
  ];
  async function expectListed(page, name, count) {
    await goTo(page, '/reminders');
    await expect(page.getByRole('group', { name, exact: true })).toHaveCount(count);
  }

  return {
    records: {
      vehicle: cars,
      reminder: copied.map(([type], index) => aReminder(cars[index], { type, date: today, intervalMonths: 12 })),
    },
    actions: [
      {
        name: 'Copy reminders',
        async ready(page, round) {
          await goTo(page, '/reminders');
          await pressAll(page, 'Copy to other vehicles');
          await choose(page, 'Vehicle', cars[round].name);
          return button(page, 'Copy reminders');
        },
        async once(page, round) {
          await expect(button(page, 'Copy reminders')).toBeHidden();
          await expectListed(page, copied[round][1], cars.length);
        },
      },
      {
        name: 'Accept the seasonal reminder',
        async ready(page, round) {
          await goTo(page, `/tires?vehicleId=${cars[round].id}`);
          await pressAll(page, 'Add tire set');
          await choose(page, 'Season', 'Winter tires');
          await save(page);
          return button(page, 'Remind me');
        },
        async once(page, round) {
          await expect(button(page, /^Seasonal tire swap/)).toBeVisible();
          await expectListed(page, 'Seasonal tire swap', round + 1);
        },
      },
      {
        name: 'Save a visit',
        path: `/vehicle/${cars[0].id}?tab=maintenance`,
        async ready(page, round) {
          await pressAll(page, 'Add maintenance');
          await fillIn(page, { Cost: 101 + round });
          return button(page, 'Save');
        },
        once: (page, round) => expect(button(page, /^Service.*€10\d\.00/)).toHaveCount(round + 1),
      },
      {
        name: 'Save a reminder',
        path: '/reminders',
        async ready(page, round) {
          await pressAll(page, 'Add reminder');
          await fillIn(page, { Title: `Wipers ${round}`, Every: 1, 'Or every': '' });
          return button(page, 'Save');
        },
        once: (page, round) => expect(page.getByRole('group', { name: /^Wipers/ })).toHaveCount(round + 1),
      },
      {
        name: 'Snooze',
        async ready(page, round) {
          await pressInMenu(page, `Wipers ${round}`, 'Snooze');
          return button(page, /^7 days/);
        },
        async once(page, round) {
          await expect(page.getByText(/snoozed until/).filter({ visible: true })).toHaveCount(round + 1);
          await expect(page.getByRole('dialog')).toBeHidden();
        },
      },
      {
        name: 'Save the work that marks a reminder done',
        async ready(page) {
          await press(button(page.getByRole('group', { name: 'Oil change', exact: true }), 'Mark done').first());
          return button(page, 'Save');
        },
        once: (page) => expect(page.getByRole('group', { name: 'Oil change', exact: true })).toHaveCount(cars.length),
      },
    ],
  };
}
