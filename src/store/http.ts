import { Platform } from 'react-native';

import { createHttpClient } from '@/api/client';

/** The web build talks to the server that served it. Empty on a phone that was built without a server. */
export const SERVER_URL: string =
  process.env.EXPO_PUBLIC_API_URL ?? (Platform.OS === 'web' ? window.location.origin : '');

/** The app's one HTTP client. */
export const http = createHttpClient(SERVER_URL);
