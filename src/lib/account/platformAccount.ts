import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { AuthRequest } from '@/domain/account/credentials';

type Proof = Omit<AuthRequest<'platform'>, 'provider'>;

export type PlatformAccount = {
  provider: AuthRequest<'platform'>['provider'];
  /** Shows the system's sheet. Null if the user closes it. */
  prove: () => Promise<Proof | null>;
};

async function proveToApple(): Promise<Proof | null> {
  const { AppleAuthenticationScope, signInAsync } = await import('expo-apple-authentication');
  const nonce = randomUUID();
  try {
    const { identityToken, authorizationCode } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.EMAIL],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    });
    return { identityToken: identityToken ?? '', authorizationCode: authorizationCode ?? undefined, nonce };
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

async function proveToGoogle(): Promise<Proof | null> {
  const { GoogleSignin } = await import('@react-native-google-signin/google-signin');
  GoogleSignin.configure({ webClientId: process.env.EXPO_PUBLIC_GOOGLE_CLIENT_ID });
  await GoogleSignin.hasPlayServices();
  // Or the last account would be taken again without a choice.
  await GoogleSignin.signOut();
  const { data } = await GoogleSignin.signIn();
  return data && { identityToken: data.idToken ?? '' };
}

/** The phone's own kind of account, if this build is set up for it. */
export function platformAccount(): PlatformAccount | null {
  if (Platform.OS === 'ios')
    return process.env.EXPO_PUBLIC_APPLE_SIGN_IN ? { provider: 'apple', prove: proveToApple } : null;
  return process.env.EXPO_PUBLIC_GOOGLE_CLIENT_ID ? { provider: 'google', prove: proveToGoogle } : null;
}
