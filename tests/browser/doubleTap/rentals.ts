import { unpaidInstalments } from '@/domain/rentals/schedule';

import { aContract, aReport, aVehicle, km, premium } from '../../support/records';
import { anInstalment, RATES } from '../../support/rentalRecords';
import { aDent } from '../../support/rentedOut';
import { button, expect, fillIn, shown } from '../support/app';
import {
  binInForm,
  countIs,
  filledForm,
  goesAndReturns,
  inSheet,
  menuAction,
  press,
  pressAll,
  pressInMenu,
} from '../support/pressing';

export default function rentals() {
  const [car, van] = [aVehicle(), aVehicle({ name: 'Van' })];
  const out = aContract(car, { ...RATES, schedule: 'weekly', end: '2025-07-27T10:00', price: 80_000 });
  const back = aContract(van);
  const filledIn = (opener, values) => (page) => filledForm(page, opener, values);
  const charges = (page) => button(page, /^Cleaning/);
  const payouts = (page) => button(page, 'Options for Payout');
  const usesDeposit = (page) => page.getByRole('switch', { name: 'Take what is owed from the deposit' });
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
          await pressAll(page, 'Mark paid');
          await expect(payments(page)).toHaveCount(4);
          return button(page, 'Undo');
        },
        once: countIs(payments, [3, 3, 3]),
      },
      { name: 'Save a payment', ready: filledIn('Add payment', { Amount: 5 }), once: countIs(payments, [4, 5, 6]) },
      {
        name: "The bin in a payment's form",
        async ready(page) {
          await pressInMenu(page, 'Payment', 'Edit');
          return binInForm(page);
        },
        once: goesAndReturns(payments, 6),
      },
      {
        name: 'Delete a payment',
        async ready(page) {
          await press(payments(page).last());
          return inSheet(page, 'Delete');
        },
        once: countIs(payments, [5, 4, 3]),
      },
      { name: 'Extend', ready: filledIn('Extend', {}), once: countIs((page) => page.getByText(/^Extended on/)) },
      {
        name: 'Correct a signed report',
        path: `/rentals/${back.id}`,
        async ready(page) {
          await pressInMenu(page, 'Return report', 'Add a correction');
          await fillIn(page, { Note: 'Checked again' });
          return button(page, 'Save');
        },
        once: countIs((page) => page.getByText(/^Corrected on/)),
      },
      {
        name: 'Complete, then Undo',
        async ready(page) {
          await pressAll(page, 'Settle up');
          await pressAll(page, 'Complete');
          return inSheet(page, 'Complete');
        },
        async once(page) {
          await expect(shown(page, 'Given back to the renter')).toBeVisible();
          await pressAll(page, 'Undo');
        },
      },
      {
        name: 'Save a charge',
        path: `/rentals/settle?contractId=${back.id}`,
        ready: filledIn('Add a charge', { Description: 'Cleaning', Amount: 20 }),
        once: countIs(charges),
      },
      {
        name: "The bin in a charge's form",
        async ready(page) {
          await press(charges(page).first());
          return binInForm(page);
        },
        once: goesAndReturns(charges, 3),
      },
      {
        name: 'The deposit switch',
        ready: usesDeposit,
        once: (page, round) => expect(usesDeposit(page)).toBeChecked({ checked: round === 1 }),
      },
      {
        name: 'Save a payout',
        path: '/rentals/income',
        ready: filledIn('Add payout', { 'Gross amount': 90 }),
        once: countIs(payouts),
      },
      {
        name: "The bin in a payout's form",
        async ready(page) {
          await pressInMenu(page, 'Payout', 'Edit');
          return binInForm(page);
        },
        once: goesAndReturns(payouts, 3),
      },
      {
        name: 'Delete a payout',
        ready: (page) => menuAction(page, 'Payout', 'Delete'),
        once: countIs(payouts, [2, 1, 0]),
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
