import { AccountConnection } from './AccountConnection';
import { currentProfile } from './currentProfile';

export function connectAccount() {
  const profile = currentProfile();
  profile.connection ??= profile.logbook.then(
    (logbook) => new AccountConnection(logbook, profile.files, profile.tokens),
  );
  return profile.connection;
}
