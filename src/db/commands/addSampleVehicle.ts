import { RECORD_KINDS } from '@/domain/records/schemas';
import { type SampleChoices, sampleLog } from '@/domain/vehicles/sampleLog';

import type { Transaction } from '../transaction';
import { pinCurrency } from './vehicles';

export async function addSampleVehicle(tx: Transaction, choices: SampleChoices) {
  const { vehicle, records } = sampleLog(choices, tx);
  await tx.put('vehicle', [vehicle]);
  await pinCurrency(tx, choices.currency);
  for (const kind of RECORD_KINDS) await tx.put(kind, records[kind] ?? []);
}
