import { aVehicle, premium } from '../../support/records';
import { button, choose, expect, fillIn } from '../support/app';
import { goTo, pressAll } from '../support/pressing';

export default function settingUp() {
  const cars = ['Clio', 'Polo', 'Yaris'].map((name) => aVehicle({ name }));
  const currencies = ['AUD', 'CHF', 'GBP'];

  return {
    records: { entitlement: [premium()], vehicle: cars },
    actions: [
      {
        name: 'Add the starter reminders',
        async ready(page, round) {
          await goTo(page, `/vehicle/${cars[round].id}?tab=reminders`);
          await pressAll(page, 'Set up reminders');
          await fillIn(page, { Odometer: 85_000 });
          return button(page, 'Add reminders');
        },
        async once(page) {
          await expect(button(page, 'Add reminders')).toBeHidden();
          await expect(page.getByRole('group', { name: 'Inspection', exact: true })).toHaveCount(1);
        },
      },
      {
        name: 'Change the currency',
        path: '/settings',
        async ready(page, round) {
          await choose(page, 'Currency', currencies[round]);
          return button(page, 'Change currency');
        },
        async once(page, round) {
          await expect(button(page, `Currency ${currencies[round]}`)).toBeVisible();
          await expect(page.getByRole('dialog')).toBeHidden();
        },
      },
    ],
  };
}
