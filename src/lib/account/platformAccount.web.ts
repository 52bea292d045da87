import type * as Phone from './platformAccount';

// A browser has no account of its own.
export const platformAccount: typeof Phone.platformAccount = () => null;
