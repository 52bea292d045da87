import { changeAttachments } from '@/db/commands/attachments';
import { eraseRenter } from '@/db/commands/eraseRenter';
import { attachPdf } from '@/db/commands/rentalPdfs';
import { signContract } from '@/db/commands/rentals';
import { settleContract } from '@/db/commands/rentalSettlement';
import { attachments } from '@/db/schema';
import { isSignedReport } from '@/domain/rentals/reports';

import { refusalOf } from '../support/oneCar';
import { premium } from '../support/records';
import { aDent, aDrawing, rentedOut } from '../support/rentedOut';

const RENTER = {
  renterName: 'Secret name',
  renterLicence: 'SECRET-1',
  renterContact: 'secret@example.com',
  renterAddress: '1 Secret Road',
};

test("erasing leaves none of the renter's details, signatures or PDFs, and keeps the amounts and photos", async () => {
  const log = await rentedOut(RENTER);
  const { id } = log.contract;
  const photo = aDrawing();
  await log.run(signContract, id, aDrawing());
  const back = await log.report('return', 1500, { signed: true, zones: [aDent('rear', { photoId: photo.id })] });
  await log.run(changeAttachments, back, { added: [photo], removedIds: [] });
  expect(await refusalOf(log.run(eraseRenter, [id]))).toEqual({ code: 'contractOpen' });
  await log.run(settleContract, id);
  for (const [kind, ownerId] of [
    ['contract', id],
    ['report', back.id],
  ])
    await log.run(attachPdf, kind, ownerId, { ...aDrawing(), fileType: 'application/pdf' });

  // Neither a lapse nor the archive stands in the way.
  await log.store({ entitlement: [premium({ expiresAt: 1 })], vehicle: [{ ...log.car, archived: true }] });
  await log.run(eraseRenter, [id]);
  expect(log.database.serialize().toString('latin1')).not.toMatch(/secret/i);
  expect(await log.read((db) => db.select().from(attachments))).toMatchObject([{ id: photo.id }]);
  expect((await log.rental()).reports.every(isSignedReport)).toBe(true);
  expect((await log.totals()).paid).toBe(20_000);
});
