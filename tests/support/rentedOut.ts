import { randomUUID } from 'node:crypto';

import { saveReport } from '@/db/commands/conditionReports';
import { savePayment } from '@/db/commands/rentalPayments';
import { confirmContract, saveContract } from '@/db/commands/rentals';
import { incomeOverview } from '@/db/reads/rentalIncome';
import { rentalById } from '@/db/reads/rentals';
import { amountsDue } from '@/domain/rentals/ledger';

import { refusalOf, withOneCar } from './oneCar';
import { aContract, aReport, km, premium } from './records';
import { aPayment } from './rentalRecords';

export const NO_FILES = { added: [], removedIds: [] };

export const aDrawing = () => ({ id: randomUUID(), fileType: 'image/png', name: '', bytes: 10 });

export const aDent = (zone = 'rear', fields = {}) => ({ zone, condition: 'dent', note: '', photoId: null, ...fields });

/** A host's logbook with one confirmed contract, by default from 1 to 5 June 2025, on 10 June. */
export async function rentedOut(fields, { today = '2025-06-10' } = {}) {
  const log = await withOneCar({ today });
  await log.store({ entitlement: [premium()] });
  async function book(terms) {
    const booked = aContract(log.car, terms);
    await log.run(saveContract, booked);
    await log.run(confirmContract, booked.id);
    return booked;
  }
  const contract = await book(fields);
  const rental = ({ id } = contract) => log.read(rentalById, id);
  return {
    ...log,
    contract,
    book,
    rental,
    enter: (start, end) => refusalOf(log.run(saveContract, aContract(log.car, { start, end }))),
    edit: async (changes) => refusalOf(log.run(saveContract, { ...(await rental()).contract, ...changes })),
    dues: async () => amountsDue(await rental(), today),
    totals: async () => (await log.read(incomeOverview, { today, withArchived: true })).totals,
    async pay(amount, more) {
      const payment = aPayment(contract, { amount, ...more });
      await log.run(savePayment, payment);
      return payment;
    },
    async report(phase, odometer, { signed = false, of = contract, ...more } = {}) {
      const added = signed ? [aDrawing()] : [];
      const date = (phase === 'checkout' ? of.start : of.end).slice(0, 10);
      const report = aReport(of, { phase, date, odometer: km(odometer), signatureId: added[0]?.id ?? null, ...more });
      await log.run(saveReport, report, { added, removedIds: [] });
      return report;
    },
  };
}
