import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { exportJWK, exportPKCS8, generateKeyPair, jwtVerify, SignJWT, UnsecuredJWT } from 'jose';

import { sha256 } from '../../server/accounts/sessions';
import { openTestServer, problem, serverForTests } from '../support/accountServer';

const CLAIMS = {
  apple: { iss: 'https://appleid.apple.com', aud: 'app.vehiclelog' },
  google: { iss: 'https://accounts.google.com', aud: 'web-client' },
};

let signing, developer, keyUrls;
const posted = [];

// Stands in for Apple's and Google's key servers, and for Apple's token endpoints.
const provider = createServer(async (request, response) => {
  const fields = Object.fromEntries(new URLSearchParams(await text(request)));
  if (request.method === 'POST') posted.push({ path: request.url, ...fields });
  response.statusCode = fields.code === 'used' ? 400 : request.url === '/down' ? 500 : 200;
  const keys = [{ ...(await exportJWK(signing.publicKey)), kid: 'one', alg: 'RS256' }];
  response.end(
    JSON.stringify(
      request.method === 'GET'
        ? { keys }
        : fields.code === 'used'
          ? { error: 'invalid_grant' }
          : { refresh_token: `for-${fields.code}` },
    ),
  );
});

const server = serverForTests(async () => {
  [signing, developer] = await Promise.all([generateKeyPair('RS256'), generateKeyPair('ES256', { extractable: true })]);
  await once(provider.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${provider.address().port}`;
  keyUrls = { APPLE_URL: url, GOOGLE_KEYS_URL: url };
  const apple = {
    APPLE_TEAM_ID: 'TEAM',
    APPLE_KEY_ID: 'KEY',
    APPLE_PRIVATE_KEY: await exportPKCS8(developer.privateKey),
  };
  return { ...keyUrls, ...apple, APPLE_CLIENT_ID: CLAIMS.apple.aud, GOOGLE_CLIENT_ID: CLAIMS.google.aud };
});
afterAll(() => provider.close().closeAllConnections());

const claimsOf = (name, claims) => ({
  ...CLAIMS[name],
  sub: 'subject',
  exp: Math.floor(Date.now() / 1000) + 600,
  ...claims,
});

async function signIn(name, claims = {}, { key = signing.privateKey, at = server, ...more } = {}) {
  const identityToken = await new SignJWT(claimsOf(name, claims))
    .setProtectedHeader({ alg: 'RS256', kid: 'one' })
    .sign(key);
  return at.auth('platform', { provider: name, identityToken, ...more });
}

it('keys an account by provider and subject, never by email', async () => {
  const { email, id } = await server.newUser();
  const answers = [
    await signIn('google', { email }),
    await signIn('google', { iss: 'accounts.google.com' }),
    await signIn('apple', { email }),
    await signIn('google', { email, sub: 'other' }),
  ];
  const [first, again, ...others] = answers.map(({ body }) => body.user.id);
  expect(again).toBe(first);
  expect(new Set([id, first, ...others]).size).toBe(4);
});

it.each(['apple', 'google'])('refuses a %s token with anything wrong', async (name) => {
  const answers = [
    await signIn(name, { aud: 'another-app' }),
    await signIn(name, { iss: 'https://issuer.example' }),
    await signIn(name, { exp: 1000 }),
    await signIn(name, { exp: undefined }),
    await signIn(name, { sub: undefined }),
    await signIn(name, {}, { key: (await generateKeyPair('RS256')).privateKey }),
    await signIn(name, {}, { identityToken: new UnsecuredJWT(claimsOf(name)).encode() }),
    await signIn(name, {}, { identityToken: 'nonsense' }),
  ];
  expect(answers).toEqual(answers.map(() => problem(401, 'identityRefused')));
});

it('refuses a provider without an audience, and blames no token when the keys are out of reach', async () => {
  const at = await openTestServer({
    ...keyUrls,
    GOOGLE_KEYS_URL: `${keyUrls.APPLE_URL}/down`,
    GOOGLE_CLIENT_ID: CLAIMS.google.aud,
  });
  const logged = jest.spyOn(console, 'error').mockImplementation();
  const answers = [await signIn('apple', {}, { at }), await signIn('google', {}, { at })];
  logged.mockRestore();
  await at.close();
  expect(answers).toEqual([problem(400, 'providerOff'), problem(503, 'unavailable')]);
});

it("revokes Apple's token when the account is deleted", async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation();
  expect(await signIn('apple', { sub: 'leaver' }, { authorizationCode: 'used' })).toEqual(
    problem(401, 'identityRefused'),
  );
  expect(logged.mock.calls).toEqual([[expect.stringContaining('invalid_grant')]]);
  logged.mockRestore();
  await signIn('apple', { sub: 'leaver' }, { authorizationCode: 'code' });
  await server.as((await signIn('apple', { sub: 'leaver' })).body).erase();
  const revocation = posted.at(-1);
  expect(revocation).toMatchObject({ path: '/auth/revoke', token: 'for-code', client_id: CLAIMS.apple.aud });
  const { payload } = await jwtVerify(revocation.client_secret, developer.publicKey);
  expect(payload).toMatchObject({ iss: 'TEAM', sub: CLAIMS.apple.aud, aud: CLAIMS.apple.iss });
});

it("takes Apple's token only with the nonce that it was made for, and only once", async () => {
  const statuses = [(await signIn('apple', {}, { nonce: 'secret' })).status];
  for (const nonce of [undefined, 'another', sha256('secret'), 'secret', 'secret'])
    statuses.push((await signIn('apple', { nonce: sha256('secret') }, { nonce })).status);
  expect(statuses).toEqual([401, 401, 401, 401, 200, 401]);
});
