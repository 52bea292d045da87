import { Platform } from 'react-native';

/** The web build talks to the server that served it. Empty on a phone that was built without a server. */
export const SERVER_URL: string =
  process.env.EXPO_PUBLIC_API_URL ?? (Platform.OS === 'web' ? window.location.origin : '');
