import { unpaidInstalments } from '@/domain/rentals/schedule';

import { aContract, aReport, aVehicle, km, premium } from '../../support/records';
import { anInstalment, RATES } from '../../support/rentalRecords';
import { aDent } from '../../support/rentedOut';
import { button, expect, fillIn, shown } from '../support/app';
import { pickFromMenu } from '../support/steps';

export default function rentals() {
  const [car, van] = [aVehicle(), aVehicle({ name: 'Van' })];
  const out = aContract(car, { ...RATES, schedule: 'weekly', end: '2025-07-27T10:00', price: 80_000 });
  const back = aContract(van);
  const countIs =
    (rows, counts = [1, 2, 3]) =>
    (page, round) =>
      expect(rows(page)).toHaveCount(counts[round]);
  const filledIn = (opener, values) => async (page) => {
    await button(page, opener).click();
    await fillIn(page, values);
    return button(page, 'Save');
  };
  const payments = (page) => button(page, 'Options for Payment');

  return {
    records: {
      entitlement: [premium()],
      vehicle: [car, van],
      contract: [out, back],
      instalment: [...unpaidInstalments(out), anInstalment(back)],
      report: [
        aReport(back, {
          phase: 'return',
          odometer: km(900),
          signedAt: 1,
          zones: ['front', 'rear', 'roof'].map((zone) => aDent(zone)),
        }),
      ],
    },
    actions: [
      {
        name: 'Mark paid',
        path: `/rentals/${out.id}`,
        ready: (page) => button(page, 'Mark paid'),
        once: countIs(payments),
      },
      {
        name: 'Mark paid, then Undo',
        async ready(page) {
          await button(page, 'Mark paid').click();
          await expect(payments(page)).toHaveCount(4);
          return button(page, 'Undo');
        },
        once: countIs(payments, [3, 3, 3]),
      },
      { name: 'Save a payment', ready: filledIn('Add payment', { Amount: 5 }), once: countIs(payments, [4, 5, 6]) },
      {
        name: 'Delete a payment',
        async ready(page) {
          await payments(page).last().click();
          return button(page.getByRole('dialog'), 'Delete');
        },
        once: countIs(payments, [5, 4, 3]),
      },
      { name: 'Extend', ready: filledIn('Extend', {}), once: countIs((page) => page.getByText(/^Extended on/)) },
      {
        name: 'Correct a signed report',
        path: `/rentals/${back.id}`,
        async ready(page) {
          await pickFromMenu(page, 'Return report', 'Add a correction');
          await fillIn(page, { Note: 'Checked again' });
          return button(page, 'Save');
        },
        once: countIs((page) => page.getByText(/^Corrected on/)),
      },
      {
        name: 'Complete, then Undo',
        async ready(page) {
          await button(page, 'Settle up').click();
          await button(page, 'Complete').click();
          return button(page.getByRole('dialog'), 'Complete');
        },
        async once(page) {
          await expect(shown(page, 'Given back to the renter')).toBeVisible();
          await button(page, 'Undo').click();
        },
      },
      {
        name: 'Save a charge',
        path: `/rentals/settle?contractId=${back.id}`,
        ready: filledIn('Add a charge', { Description: 'Cleaning', Amount: 20 }),
        once: countIs((page) => button(page, /^Cleaning/)),
      },
      {
        name: 'Save a payout',
        path: '/rentals/income',
        ready: filledIn('Add payout', { 'Gross amount': 90 }),
        once: countIs((page) => button(page, 'Options for Payout')),
      },
      {
        name: 'Mark repaired',
        path: `/vehicle/${van.id}?tab=rentals`,
        ready: (page) => button(page, 'Mark repaired').first(),
        once: countIs((page) => button(page, 'Mark repaired'), [2, 1, 0]),
      },
    ],
  };
}
