import { randomUUID } from 'node:crypto';

import { LIMITS } from '@/domain/records/limits';

import { purgeDiscarded } from '../../server/sync/discarded';
import { later, problem, serverForTests } from '../support/accountServer';
import { aPhoto, envelope, JPEG, rewritten } from '../support/api';
import { anExpense, aVehicle } from '../support/records';

const DAY = 24 * 3_600_000;
const server = serverForTests();
const vehicle = aVehicle();
const expense = (fields = {}, stamp = {}) => envelope('expense', anExpense(vehicle, fields), stamp);
const expenses = (length, fields = {}) => Array.from({ length }, () => expense(fields));
const held = async (user) => (await user.pull()).body.records;
const jpegOf = (bytes) => Buffer.concat([JPEG], bytes);

async function userWithPhoto(at = server) {
  const user = await at.newUser();
  const [car, photo] = [envelope('vehicle', vehicle), envelope('attachment', aPhoto(vehicle))];
  await user.push([car, photo]);
  expect((await user.upload(photo.id)).body).toEqual({ remotePath: `/attachments/${photo.id}` });
  return { user, car, photo };
}

describe('records', () => {
  it('keeps the last write, breaks a tie by write id, and answers with what it holds', async () => {
    const user = await server.newUser();
    const first = expense({ note: "\0 '); --\ud83d" }, { writeId: `5${randomUUID().slice(1)}` });
    const tie = (digit) => ({ ...first, writeId: digit + first.writeId.slice(1), data: null });
    await user.push([first]);
    expect((await user.push([rewritten(first, { updatedAt: 999 })])).body.records).toEqual([first]);
    expect((await user.push([tie('4')])).body.records).toEqual([first]);
    expect((await user.push([tie('6')])).body.records).toEqual([tie('6')]);
    expect((await user.pull(1)).body).toMatchObject({ cursor: 2, records: [tie('6')] });
  });

  it('only names, in a brief answer, what stands exactly as it was sent', async () => {
    const user = await server.newUser();
    const [known, plain, newer] = expenses(3);
    const early = expense({}, { updatedAt: Date.now() + DAY });
    await user.push([known]);
    const sent = [plain, rewritten(known, { updatedAt: 999 }), { ...newer, data: { ...newer.data, tip: 5 } }, early];
    const { body } = await user.push(sent, { brief: true });
    expect(body).toMatchObject({ accepted: [plain.id], cursor: 4 });
    expect(body.records).toEqual([known, newer, { ...early, updatedAt: expect.any(Number) }]);
  });

  it('clamps a stamp from the future once, so that its repeat beats nothing', async () => {
    const user = await server.newUser();
    const early = expense({}, { updatedAt: Date.now() + DAY });
    const [clamped] = (await user.push([early])).body.records;
    expect(clamped.updatedAt).toBeLessThanOrEqual(Date.now());
    const edit = rewritten(clamped, {});
    await user.push([edit]);
    expect((await later(5000, () => user.push([early]))).body).toMatchObject({ cursor: 2, records: [edit] });
  });

  it("makes a vehicle's deletion final, for its records and files too", async () => {
    const { user, car, photo } = await userWithPhoto();
    const tombstone = rewritten(car, { data: null, updatedAt: 1 });
    expect((await user.push([expense(), tombstone])).body.records).toEqual([tombstone]);
    expect((await user.push([rewritten(car, {}), rewritten(photo, {})])).body.records).toEqual([tombstone]);
    expect(await held(user)).toEqual([tombstone]);
    expect(await server.db.selectFrom('files').select('id').where('user_id', '=', user.id).execute()).toEqual([]);
  });

  it('refuses a bad push whole, and names the cause and the record', async () => {
    const user = await server.newUser();
    const kept = expense();
    await user.push([kept]);
    const otherId = randomUUID();
    for (const [bad, cause] of [
      [expense({ amount: 0 }), /amount/],
      [expense({ note: 'x'.repeat(5001) }), /note/],
      [expense({ date: '2025-02-30' }), /date/],
      [expense({}, { kind: 'constructor' }), /kind/],
      [expense({}, { vehicleId: otherId }), /vehicleId/],
      [envelope('vehicle', vehicle, { vehicleId: otherId, data: null }), /vehicleId/],
      [rewritten(kept, { kind: 'fill', data: null }), /keeps its kind/],
    ]) {
      expect(await user.push([expense(), bad])).toMatchObject({
        status: 400,
        body: { message: expect.stringMatching(cause), ids: [bad.id] },
      });
    }
    for (const records of [null, [null], 'text', [kept, rewritten(kept, {})]])
      expect(await user.push(records)).toEqual(problem(400, 'invalid'));
    expect(await user.push(expenses(501))).toEqual(problem(413, 'tooLarge'));
    expect(await user.push(expenses(450, { note: 'x'.repeat(5000) }))).toEqual(problem(413, 'tooLarge'));
    for (const since of ['-1', 'x', '1.5', '1e30']) expect(await user.pull(since)).toEqual(problem(400, 'invalid'));
    expect(await user.pull(2)).toEqual(problem(409, 'serverBehind'));
    expect(await held(user)).toEqual([kept]);
  });
});

describe('files', () => {
  it('takes only a photo or a PDF of up to 15 MB, for a known attachment', async () => {
    const { user, car, photo } = await userWithPhoto();
    for (const content of ['<html>', '', '%PDF-1.7'])
      expect(await user.upload(photo.id, Buffer.from(content))).toEqual(problem(400, 'invalid'));
    expect(await user.upload(photo.id, jpegOf(LIMITS.attachmentBytes + 1))).toEqual(problem(413, 'tooLarge'));
    expect(await user.upload('../up')).toEqual(problem(400, 'invalid'));
    expect(await user.upload(car.id)).toEqual(problem(404, 'notFound'));
    for (const type of ['application/json', 'multipart/form-data', 'multipart/form-data; boundary=b']) {
      const request = { token: user.accessToken, body: '{}', headers: { 'content-type': type } };
      expect(await server.send('POST', '/attachments', request)).toEqual(problem(400, 'invalid'));
    }
    expect((await user.download(photo.id)).body).toEqual(JPEG);
    expect((await user.upload(photo.id, jpegOf(LIMITS.attachmentBytes))).status).toBe(200);
  });

  it("keeps a deleted attachment's file for 30 days, and then erases it", async () => {
    const { user, photo } = await userWithPhoto();
    const write = (updatedAt, data) => user.push([rewritten(photo, { updatedAt, data })]);
    await write(2000, null);
    expect((await user.download(photo.id)).status).toBe(404);
    await later(29 * DAY, () => purgeDiscarded(server.db));
    await write(3000, photo.data);
    expect((await user.download(photo.id)).body).toEqual(JPEG);
    await write(4000, null);
    await later(31 * DAY, () => purgeDiscarded(server.db));
    await write(5000, photo.data);
    expect((await user.download(photo.id)).status).toBe(404);
  });
});

describe('the quota', () => {
  const small = serverForTests(() => ({ QUOTA_MB: '0.01' }));

  it('counts records and files, changes nothing when it refuses, and frees what is deleted', async () => {
    const { user, photo } = await userWithPhoto(small);
    expect(await user.upload(photo.id, jpegOf(11_000))).toEqual(problem(413, 'quotaExceeded'));
    expect((await user.download(photo.id)).body).toEqual(JPEG);
    await user.upload(photo.id, jpegOf(8000));
    const long = expense({ note: 'x'.repeat(4000) });
    expect(await user.push([long])).toMatchObject({ status: 413, body: { code: 'quotaExceeded', ids: [long.id] } });
    expect(await held(user)).toHaveLength(2);
    expect((await user.push([long, rewritten(photo, { data: null })])).status).toBe(200);
  });
});

it("lets no user read, overwrite or delete another's record or file, even with its id", async () => {
  const { user: owner, car, photo } = await userWithPhoto();
  const other = await server.newUser();
  expect(await held(other)).toEqual([]);
  expect((await other.download(photo.id)).status).toBe(404);
  expect((await other.upload(photo.id)).status).toBe(404);
  const older = rewritten(photo, { updatedAt: 1, data: { ...photo.data, name: 'mine' } });
  expect((await other.push([older])).body.records).toEqual([older]);
  expect((await other.download(photo.id)).status).toBe(404);
  await other.upload(photo.id, jpegOf(100));
  await other.push([rewritten(photo, { data: null })]);
  await other.push([rewritten(car, { data: null })]);
  await other.erase();
  expect(await held(owner)).toEqual([car, photo]);
  expect((await owner.download(photo.id)).body).toEqual(JPEG);
});
