import { createRemoteJWKSet, errors, importPKCS8, jwtVerify, SignJWT } from 'jose';

import type { AuthRequest } from '@/domain/account/credentials';

import type { ServerDb } from '../database';
import { logFailure, Rejection } from '../problems';
import type { ServerSettings } from '../settings';
import { sha256 } from './sessions';

const APPLE_ISSUER = 'https://appleid.apple.com';
const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];
const APPLE_TIMEOUT_MS = 8000;

// These say that the keys could not be had, which is no verdict on the token.
const KEY_SERVER_FAULTS = [errors.JOSEError.code, errors.JWKSTimeout.code, errors.JWKSInvalid.code];

const refused = () => new Rejection('identityRefused', 'The identity token or its code is not valid for this app.');

/** Apple names a wrong key or client id only here. The name is one of OAuth's, and holds nothing personal. */
async function appleFailure(response: Response) {
  const reason = /"error"\s*:\s*"(\w{1,40})"/.exec(await response.text())?.[1];
  return Object.assign(new Error('Apple refused'), { code: reason ?? response.status });
}

/** A token that was made with a nonce works once, and only for the app that knows it. */
async function spendNonce(db: ServerDb, { nonce: hash, exp = 0 }: { nonce?: string; exp?: number }, nonce?: string) {
  if (hash !== (nonce && sha256(nonce))) throw refused();
  if (!hash) return;
  await db.deleteFrom('used_nonces').where('expires_at', '<', Date.now()).execute();
  await db
    .insertInto('used_nonces')
    .values({ hash, expires_at: Math.ceil(exp * 1000) })
    .onConflict((conflict) => conflict.doNothing())
    .returning('hash')
    .executeTakeFirstOrThrow(refused);
}

export function platformAccounts(db: ServerDb, settings: ServerSettings) {
  const { APPLE_URL, APPLE_CLIENT_ID = '', APPLE_TEAM_ID, APPLE_KEY_ID, APPLE_PRIVATE_KEY = '' } = settings;
  const providers = {
    apple: {
      issuer: APPLE_ISSUER,
      audience: APPLE_CLIENT_ID,
      keys: createRemoteJWKSet(new URL('/auth/keys', APPLE_URL)),
    },
    google: {
      issuer: GOOGLE_ISSUERS,
      audience: settings.GOOGLE_CLIENT_ID,
      keys: createRemoteJWKSet(new URL(settings.GOOGLE_KEYS_URL)),
    },
  };

  async function askApple(path: string, fields: Record<string, string>) {
    const secret = await new SignJWT({ iss: APPLE_TEAM_ID, sub: APPLE_CLIENT_ID, aud: APPLE_ISSUER })
      .setProtectedHeader({ alg: 'ES256', kid: APPLE_KEY_ID })
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(await importPKCS8(APPLE_PRIVATE_KEY, 'ES256'));
    const response = await fetch(new URL(path, APPLE_URL), {
      method: 'POST',
      body: new URLSearchParams({ client_id: APPLE_CLIENT_ID, client_secret: secret, ...fields }),
      signal: AbortSignal.timeout(APPLE_TIMEOUT_MS),
    });
    if (response.ok) return response;
    const failure = await appleFailure(response);
    if (response.status !== 400) throw failure;
    logFailure(`Apple's ${path}`, failure);
    throw refused();
  }

  /** Apple requires an app to revoke this token when the account is deleted. */
  async function appleTokenFor(code: string) {
    const response = await askApple('/auth/token', { grant_type: 'authorization_code', code });
    return ((await response.json()) as { refresh_token: string }).refresh_token;
  }

  return {
    async identify({ provider, identityToken, authorizationCode, nonce }: AuthRequest<'platform'>) {
      const { issuer, audience, keys } = providers[provider];
      if (!audience) throw new Rejection('providerOff', `This server has no ${provider} sign-in.`);
      const rules = { issuer, audience, algorithms: ['RS256'], requiredClaims: ['sub', 'exp'] };
      const { payload } = await jwtVerify<{ email?: string; nonce?: string }>(identityToken, keys, rules).catch(
        (error: unknown) => {
          throw error instanceof errors.JOSEError && !KEY_SERVER_FAULTS.includes(error.code) ? refused() : error;
        },
      );
      if (provider === 'apple') await spendNonce(db, payload, nonce);
      return {
        login: `${provider}:${payload.sub}`,
        email: payload.email ?? null,
        appleToken: provider === 'apple' && authorizationCode ? await appleTokenFor(authorizationCode) : undefined,
      };
    },
    revokeApple: (token: string) => askApple('/auth/revoke', { token, token_type_hint: 'refresh_token' }),
  };
}

export type PlatformAccounts = ReturnType<typeof platformAccounts>;
