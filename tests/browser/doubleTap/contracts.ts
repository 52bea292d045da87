import { aVehicle, premium } from '../../support/records';
import { button, expect, field, fillIn, shown } from '../support/app';
import { closePrintSheet, inSheet, press, pressAll, pressInMenu } from '../support/pressing';

/** Three contracts, one for each round, from their forms to Recently deleted. */
export default function contracts() {
  const rows = (page, name = 'Renter') => button(page, new RegExp(`^${name}`));
  const onContract = (name, ready, check) => ({
    name,
    async ready(page, round) {
      await press(rows(page, `Renter ${round}`));
      return ready(page, round);
    },
    async once(page) {
      await check(page);
      await pressAll(page, 'Back');
      await expect(button(page, 'Add contract')).toBeVisible();
    },
  });

  return {
    records: { entitlement: [premium()], vehicle: [aVehicle()] },
    actions: [
      {
        name: 'Save rates',
        path: '/rentals',
        async ready(page, round) {
          await pressAll(page, 'Rental rates');
          await expect(field(page, 'Daily rate')).toHaveValue(['', '50.00', '51.00'][round]);
          await fillIn(page, { 'Daily rate': 50 + round });
          return button(page, 'Save');
        },
        once: (page) => expect(button(page, 'Rental rates')).toBeVisible(),
      },
      {
        name: 'Save a contract',
        async ready(page, round) {
          await pressAll(page, 'Add contract');
          await fillIn(page, {
            'Renter name': `Renter ${round}`,
            'Start date': `2025-0${round + 1}-01`,
            'End date': `2025-0${round + 1}-05`,
          });
          return button(page, 'Save');
        },
        async once(page, round) {
          await expect(button(page, 'Confirm')).toBeVisible();
          await pressAll(page, 'Back');
          await expect(rows(page)).toHaveCount(round + 1);
        },
      },
      onContract(
        'Confirm',
        (page) => button(page, 'Confirm'),
        (page) => expect(button(page, 'Checkout report')).toBeVisible(),
      ),
      onContract(
        'Sign, then Undo',
        async (page) => {
          await pressAll(page, 'Sign contract');
          const pad = page.getByRole('dialog').getByRole('img');
          await pad.dragTo(pad, { sourcePosition: { x: 30, y: 120 }, targetPosition: { x: 250, y: 40 } });
          return button(page, 'Done');
        },
        async (page) => {
          await expect(button(page, 'Sign contract')).toBeHidden();
          await pressAll(page, 'Undo');
          await expect(button(page, 'Sign contract')).toBeVisible();
        },
      ),
      onContract(
        'Save a report',
        async (page, round) => {
          await pressAll(page, 'Checkout report');
          await fillIn(page, { Odometer: 1000 + round, 'Fuel level': 100 });
          return button(page, 'Save and create PDF');
        },
        async (page) => {
          await closePrintSheet(page);
          await expect(button(page, 'Options for Checkout report')).toHaveCount(1);
        },
      ),
      onContract(
        'Cancel',
        async (page) => {
          await pressAll(page, 'Cancel contract');
          return inSheet(page, 'Cancel contract');
        },
        (page) => expect(shown(page, 'Cancelled')).toBeVisible(),
      ),
      onContract(
        'Erase',
        async (page, round) => {
          await pressInMenu(page, `Renter ${round}`, "Erase the renter's details");
          return inSheet(page, 'Erase');
        },
        (page) => expect(button(page, 'Options for Erased renter')).toBeVisible(),
      ),
      {
        name: 'Delete a contract',
        async ready(page) {
          await press(rows(page, 'Erased renter').first());
          await button(page, 'Generate PDF').waitFor();
          await pressInMenu(page, 'Erased renter', 'Delete');
          await shown(page, 'Delete this contract?').waitFor();
          return inSheet(page, 'Delete');
        },
        async once(page, round) {
          await expect(button(page, 'Add contract')).toBeVisible();
          await expect(rows(page, 'Erased renter')).toHaveCount(2 - round);
        },
      },
    ],
  };
}
