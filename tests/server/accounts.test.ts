import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { resetCodeCommand } from '../../server/accounts/passwords';
import { later, openTestServer, problem, serverForTests } from '../support/accountServer';
import { aPhoto, envelope, newEmail, PASSWORD } from '../support/api';
import { aVehicle } from '../support/records';

const MINUTE = 60_000;
const server = serverForTests();
const refresh = ({ refreshToken }) => server.auth('refresh', { refreshToken });
const codeIn = (text) => text.match(/\b\d{8}\b/)[0];

describe('passwords', () => {
  it('signs in whatever the case of the email, and stores an Argon2 hash', async () => {
    const user = await server.newUser();
    const { body } = await server.auth('login', { email: ` ${user.email.toUpperCase()}`, password: PASSWORD });
    expect(body.user).toEqual(user.user);
    expect((await server.as(body).pull()).status).toBe(200);
    const stored = await server.db.selectFrom('users').selectAll().where('id', '=', user.id).executeTakeFirst();
    expect(stored.password_hash).toMatch(/^\$argon2id\$/);
  });

  it('refuses a taken email, a wrong password and an unknown email', async () => {
    const { email } = await server.newUser();
    expect(await server.auth('register', { email, password: 'another one' })).toEqual(problem(409, 'emailTaken'));
    expect(await server.auth('login', { email, password: 'another one' })).toEqual(problem(401, 'wrongCredentials'));
    expect(await server.auth('login', { email: newEmail(), password: PASSWORD })).toEqual(
      problem(401, 'wrongCredentials'),
    );
  });

  it.each([
    [{ email: 'nobody', password: PASSWORD }, 400, /email/],
    [{ email: 'a\0@example.com', password: PASSWORD }, 400, /email/],
    [{ email: 'a@example.com', password: 'short' }, 400, /password/],
    [{ email: 'a@example.com', password: 'x'.repeat(40_000) }, 413, /32768 bytes/],
    ['{"email":', 400, /JSON/],
    ['null', 400, /body/],
  ])('names what is wrong with registration %#', async (body, status, cause) => {
    expect(await server.auth('register', body)).toMatchObject({
      status,
      body: { message: expect.stringMatching(cause) },
    });
  });

  it('pauses an account after ten wrong passwords', async () => {
    const { email } = await server.newUser();
    for (let guess = 0; guess < 10; guess++) await server.auth('login', { email, password: 'wrong' });
    const signIn = () => server.auth('login', { email, password: PASSWORD });
    expect(await signIn()).toEqual(problem(429, 'tooManyAttempts'));
    expect((await later(16 * MINUTE, signIn)).status).toBe(200);
  });

  it('limits the sign-ins of one address', async () => {
    const strict = await openTestServer({ SIGN_INS_A_MINUTE: '2' });
    const statuses = [];
    for (let count = 0; count < 3; count++)
      statuses.push((await strict.auth('login', { email: newEmail(), password: 'x' })).status);
    await strict.close();
    expect(statuses).toEqual([401, 401, 429]);
  });
});

describe('tokens', () => {
  it('expires the access token, and takes neither kind of token for the other', async () => {
    const user = await server.newUser();
    expect(await later(16 * MINUTE, user.pull)).toEqual(problem(401, 'unauthorized'));
    expect((await server.as({ accessToken: user.refreshToken }).pull()).status).toBe(401);
    expect((await refresh({ refreshToken: user.accessToken })).status).toBe(401);
    expect((await server.as({}).pull()).status).toBe(401);
  });

  it('survives a lost refresh reply, and ends the session on a replay', async () => {
    const user = await server.newUser();
    const lost = (await refresh(user)).body;
    const second = (await refresh(user)).body;
    expect(second.refreshToken).toBe(lost.refreshToken);
    expect(second.refreshToken).not.toBe(user.refreshToken);
    const third = (await refresh(second)).body;
    expect((await server.as(third).pull()).status).toBe(200);
    expect((await refresh(user)).status).toBe(401);
    expect((await refresh(third)).status).toBe(401);
  });

  it('signs one device out at once', async () => {
    const user = await server.newUser();
    const other = (await server.auth('login', { email: user.email, password: PASSWORD })).body;
    await server.auth('logout', { refreshToken: user.refreshToken });
    expect([(await user.pull()).status, (await refresh(user)).status, (await refresh(other)).status]).toEqual([
      401, 401, 200,
    ]);
  });

  it('has a signing key of its own', async () => {
    const other = await openTestServer();
    const keys = await Promise.all([server, other].map(({ db }) => db.selectFrom('secrets').selectAll().execute()));
    await other.close();
    expect(keys[0]).not.toEqual(keys[1]);
  });
});

describe('password reset', () => {
  const password = 'a new password';

  it("takes the operator's code once, and signs other devices out", async () => {
    const { email, pull } = await server.newUser();
    const code = codeIn(await resetCodeCommand.run(server.db, [email]));
    expect((await server.auth('forgot', { email })).body).toEqual({ mailed: false });
    expect(await later(61 * MINUTE, () => server.auth('reset', { email, code, password }))).toEqual(
      problem(400, 'wrongCode'),
    );
    expect((await server.auth('reset', { email, code, password })).status).toBe(200);
    expect(await server.auth('reset', { email, code, password })).toEqual(problem(400, 'wrongCode'));
    expect((await pull()).status).toBe(401);
    expect((await server.auth('login', { email, password })).status).toBe(200);
  });

  it('allows five guesses at a code', async () => {
    const { email } = await server.newUser();
    const code = codeIn(await resetCodeCommand.run(server.db, [email]));
    const wrong = code === '00000000' ? '11111111' : '00000000';
    for (let guess = 0; guess < 5; guess++) await server.auth('reset', { email, code: wrong, password });
    expect((await server.auth('reset', { email, code, password })).status).toBe(429);
  });
});

it('leaves only a hash of the id of a deleted account, and says so to its devices', async () => {
  const [user, bystander] = [await server.newUser(), await server.newUser()];
  const vehicle = aVehicle({ name: 'Unmistakable' });
  const photo = aPhoto(vehicle);
  await user.push([envelope('vehicle', vehicle, { updatedAt: Date.now() * 2 }), envelope('attachment', photo)]);
  await user.upload(photo.id);
  await resetCodeCommand.run(server.db, [user.email]);
  await server.auth('login', { email: user.email, password: 'wrong' });
  expect((await user.erase()).status).toBe(200);

  const tables = await server.db.introspection.getTables();
  const everything = JSON.stringify(
    await Promise.all(tables.map(({ name }) => server.db.selectFrom(name).selectAll().execute())),
  );
  const { DATA_DIR } = server.settings;
  const onDisk = readdirSync(DATA_DIR).map((name) => readFileSync(join(DATA_DIR, name), 'latin1'));
  const traces = [user.id, user.email, vehicle.id, vehicle.name];
  expect(traces.filter((trace) => [everything, ...onDisk].some((text) => text.includes(trace)))).toEqual([]);
  expect(everything).toContain(createHash('sha256').update(user.id).digest('hex'));

  expect(await user.pull()).toEqual(problem(410, 'accountDeleted'));
  expect(await later(1000 * 24 * 60 * MINUTE, () => refresh(user))).toEqual(problem(410, 'accountDeleted'));
  expect((await (await server.newUser(user.email)).pull()).body.records).toEqual([]);

  await server.db.deleteFrom('users').where('id', '=', bystander.id).execute();
  expect(await refresh(bystander)).toEqual(problem(401, 'unauthorized'));
});
