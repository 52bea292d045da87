import { randomUUID } from 'node:crypto';

import { aContract, aVehicle, premium } from '../../support/records';
import { anInstalment } from '../../support/rentalRecords';
import { button, expect } from '../support/app';
import { closePrintSheet, countIs, filledForm, goesAndReturns, menuAction } from '../support/pressing';

export default function lessor() {
  const car = aVehicle();
  const contract = aContract(car);
  // Version 1.0 marked the instalments themselves as paid.
  const paid = [1, 2, 3].map((day) =>
    anInstalment(contract, { dueDate: `2025-06-0${day}`, amount: 5000, paidAt: Date.UTC(2025, 5, day, 12) }),
  );
  const details = { name: 'First lessor', address: '', terms: '' };
  const offer = (page) => button(page, 'Use the new ones');

  return {
    records: {
      entitlement: [premium()],
      vehicle: [car],
      contract: [contract],
      agreement: [{ id: randomUUID(), vehicleId: car.id, contractId: contract.id, ...details }],
      instalment: [...paid, anInstalment(contract, { dueDate: '2025-06-04', amount: 5000 })],
    },
    actions: [
      {
        name: "Save the lessor's details",
        path: '/settings',
        ready: (page, round) => filledForm(page, /^Lessor's details/, { Name: `Lessor ${round}` }),
        once: (page) => expect(button(page, /^Lessor's details/)).toBeVisible(),
      },
      {
        name: 'Use the new ones, then Undo',
        path: `/rentals/${contract.id}`,
        ready: offer,
        once: goesAndReturns(offer),
      },
      {
        name: 'Generate PDF, which only a phone stores',
        writes: 0,
        ready: (page) => button(page, 'Generate PDF'),
        once: closePrintSheet,
      },
      {
        name: 'Mark unpaid',
        ready: (page) => menuAction(page, 'Payment', 'Mark unpaid'),
        once: countIs((page) => button(page, 'Options for Payment'), [2, 1, 0]),
      },
    ],
  };
}
