import { problem, serverForTests } from '../support/accountServer';
import { newEmail, PASSWORD } from '../support/api';
import { openMailbox } from '../support/mailbox';

const password = 'a new password';
let mailbox;
const server = serverForTests(async () => (mailbox = await openMailbox()).settings);
const withoutMail = serverForTests();
beforeEach(() => void (mailbox.lines.length = 0));
afterAll(() => mailbox.close());

async function confirm(user, request = { email: user.email }) {
  await user.change('email', request);
  return user.change('confirm', { code: mailbox.lastCode() });
}

it('gives the owner of a mistyped address no way in, and lets the user correct it', async () => {
  const user = await server.newUser();
  const { email } = user;
  expect((await user.details()).body).toEqual({ email, confirmed: false, sendsMail: true });
  for (const address of [email, newEmail()])
    expect((await server.auth('forgot', { email: address })).body).toEqual({ mailed: true });
  expect(mailbox.lines).toEqual([]);

  await user.change('email', { email });
  const strayCode = mailbox.lastCode();
  expect(await server.auth('reset', { email, code: strayCode, password })).toEqual(problem(400, 'wrongCode'));
  expect((await server.as({}).change('confirm', { code: strayCode })).status).toBe(401);

  const corrected = newEmail();
  expect(await user.change('email', { email: corrected })).toEqual(problem(403, 'wrongPassword'));
  const taken = (await server.newUser()).email;
  expect(await user.change('email', { email: taken, currentPassword: PASSWORD })).toEqual(problem(409, 'emailTaken'));
  await user.change('email', { email: corrected, currentPassword: PASSWORD });
  expect(await user.change('confirm', { code: strayCode })).toEqual(problem(400, 'wrongCode'));
  expect((await user.change('confirm', { code: mailbox.lastCode() })).body).toMatchObject({
    email: corrected,
    confirmed: true,
  });
  expect((await server.auth('login', { email, password: PASSWORD })).status).toBe(401);
  expect((await server.auth('login', { email: corrected, password: PASSWORD })).body.user.id).toBe(user.id);
});

it("mails a reset code to a confirmed address in the user's language, and voids it when the address changes", async () => {
  const user = await server.newUser();
  const { email } = user;
  await confirm(user);
  await server.auth('forgot', { email }, { 'accept-language': 'de' });
  expect(mailbox.lines).toEqual(
    expect.arrayContaining([`RCPT TO:<${email}>`, expect.stringContaining('Gib diesen Code')]),
  );
  const signedIn = await server.auth('reset', { email, code: mailbox.lastCode(), password });
  expect(signedIn.status).toBe(200);

  await server.auth('forgot', { email });
  const [code, next] = [mailbox.lastCode(), newEmail()];
  await confirm(server.as(signedIn.body), { email: next, currentPassword: password });
  expect(await server.auth('reset', { email: next, code, password })).toEqual(problem(400, 'wrongCode'));
});

it('limits mails and guesses at their code', async () => {
  const user = await server.newUser();
  for (let count = 0; count < 3; count++) await user.change('email', { email: user.email });
  expect(await user.change('email', { email: user.email })).toEqual(problem(429, 'tooManyAttempts'));
  const code = mailbox.lastCode();
  for (let guess = 0; guess < 5; guess++)
    await user.change('confirm', { code: code.replace(/\d/, (digit) => 9 - digit) });
  expect(await user.change('confirm', { code })).toEqual(problem(429, 'tooManyAttempts'));
});

it("keeps a failed mail's details out of the log", async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation();
  const user = await server.newUser('bounces@example.com');
  expect(await user.change('email', { email: user.email })).toEqual(problem(503, 'unavailable'));
  expect(logged.mock.calls).toEqual([[expect.not.stringContaining('bounces')]]);
  logged.mockRestore();
});

it('corrects an address at once, unconfirmed, where no mail is sent', async () => {
  const [user, email] = [await withoutMail.newUser(), newEmail()];
  expect((await user.change('email', { email, currentPassword: PASSWORD })).body).toEqual({
    email,
    confirmed: false,
    sendsMail: false,
  });
});

it('changes the password with the current one, and signs only the other devices out', async () => {
  const user = await server.newUser();
  const signIn = (typed) => server.auth('login', { email: user.email, password: typed });
  const other = server.as((await signIn(PASSWORD)).body);
  expect(await user.change('password', { currentPassword: 'wrong', password })).toEqual(problem(403, 'wrongPassword'));
  expect((await user.change('password', { currentPassword: PASSWORD, password })).status).toBe(200);
  const answers = [await user.pull(), await other.pull(), await signIn(PASSWORD), await signIn(password)];
  expect(answers.map(({ status }) => status)).toEqual([200, 401, 401, 200]);
});
