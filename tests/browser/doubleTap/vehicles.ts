import { aFill, aSeries, aVehicle, km } from '../../support/records';
import { button, choose, expect, fillIn, shown } from '../support/app';
import { goesAndReturns, inSheet, menuAction, press, pressAll, pressInMenu } from '../support/pressing';
import { daysAgo, today } from '../support/steps';

// The last three tanks go twice as far as the others.
const ODOMETERS = [500, 1000, 1500, 2000, 2500, 3000, 4000, 5000, 6000];

export default function vehicles() {
  const car = aVehicle();
  async function archiveButton(page) {
    await running(page).waitFor();
    await pressInMenu(page, 'Clio', 'Archive');
    await inSheet(page, 'Cancel').waitFor();
    return inSheet(page, 'Archive');
  }
  const running = (page) => button(page, /^Insurance Monthly · next/);
  const fiatsAre = async (page, count) => {
    await expect(button(page, 'Add vehicle')).toBeVisible();
    await expect(button(page, /^Fiat/)).toHaveCount(count);
  };

  return {
    records: {
      vehicle: [car],
      series: [aSeries(car, { startDate: daysAgo(1) })],
      fill: ODOMETERS.map((odometer, index) => aFill(car, { date: daysAgo(20 - index), odometer: km(odometer) })),
    },
    actions: [
      {
        name: 'Buy Premium',
        path: '/settings',
        async ready(page) {
          await pressAll(page, /^Plan/);
          return button(page, /^(Get|Extend) Premium$/);
        },
        once: (page, round) =>
          expect(button(page, /^Plan Yearly/)).toContainText(String(Number(today.slice(0, 4)) + round + 1)),
      },
      {
        name: 'Restore Premium',
        writes: 0,
        async ready(page) {
          await pressAll(page, /^Plan/);
          return button(page, 'Restore');
        },
        once: (page) => expect(button(page, /^Plan Yearly/)).toContainText(String(Number(today.slice(0, 4)) + 3)),
      },
      {
        name: 'Save a vehicle',
        path: '/vehicles',
        async ready(page) {
          await pressAll(page, 'Add vehicle');
          await fillIn(page, { Make: 'Fiat' });
          return button(page, 'Save');
        },
        async once(page, round) {
          await expect(button(page, 'Options for Fiat')).toBeVisible();
          await pressAll(page, 'Back');
          await fiatsAre(page, round + 1);
        },
      },
      {
        name: 'Delete a vehicle',
        async ready(page) {
          await press(button(page, /^Fiat/).first());
          await pressInMenu(page, 'Fiat', 'Delete vehicle');
          return inSheet(page, 'Delete');
        },
        once: (page, round) => fiatsAre(page, 2 - round),
      },
      {
        name: 'Answer a doubtful tank',
        path: `/vehicle/${car.id}`,
        ready: (page, round) => button(page, round === 1 ? 'I missed one' : "It's right").first(),
        async once(page, round) {
          await expect(button(page, 'Edit vehicle')).toBeVisible();
          await expect(button(page, "It's right")).toHaveCount(2 - round);
        },
      },
      {
        name: "Save a recurring expense's edit, then Undo",
        path: `/vehicle/${car.id}?tab=expenses`,
        async ready(page) {
          await press(running(page));
          await fillIn(page, { Amount: 60 });
          await pressAll(page, 'Save');
          return inSheet(page, 'Continue');
        },
        async once(page) {
          await expect(shown(page, '€60.00')).toBeVisible();
          await pressAll(page, 'Undo');
          await expect(running(page)).toContainText('€50.00');
        },
      },
      {
        name: 'Archive',
        ready: archiveButton,
        async once(page) {
          await pressAll(page, 'Un-archive');
          await press(inSheet(page, 'Resume'));
        },
      },
      {
        name: 'Un-archive',
        async ready(page) {
          await press(await archiveButton(page));
          return button(page, 'Un-archive');
        },
        async once(page) {
          await press(inSheet(page, 'Resume'));
          await expect(page.getByRole('dialog')).toBeHidden();
          await expect(running(page)).toHaveCount(1);
        },
      },
      {
        name: 'Resume the recurring expenses',
        async ready(page) {
          await press(await archiveButton(page));
          await pressAll(page, 'Un-archive');
          return inSheet(page, 'Resume');
        },
        once: (page) => expect(running(page)).toHaveCount(1),
      },
      {
        name: 'Delete this and all later ones',
        ready: (page) => menuAction(page, 'Insurance', 'Delete this and all later ones'),
        once: goesAndReturns(running),
      },
      {
        name: "Change the earlier entries' fuel, then Undo",
        async ready(page) {
          await pressAll(page, 'Edit vehicle');
          await choose(page, 'Fuel type', 'Diesel');
          await pressAll(page, 'Save');
          return button(page, 'Yes, change them');
        },
        async once(page) {
          await expect(shown(page, /Diesel/)).toBeVisible();
          await pressAll(page, 'Undo');
          await expect(shown(page, /Diesel/)).toBeHidden();
        },
      },
    ],
  };
}
