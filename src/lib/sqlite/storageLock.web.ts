// Long enough for a page that is reloading to let go.
const PATIENCE_MS = 700;

let claim: Promise<void> | undefined;
let reportBusy: (() => void) | undefined;

/** Only one tab can have the database open. This waits for its turn, and keeps it until the tab closes. */
export function lockStorage() {
  claim ??= new Promise((resolve, reject) => {
    const waiting = setTimeout(() => reportBusy?.(), PATIENCE_MS);
    navigator.locks
      .request('vehicle-log', () => {
        clearTimeout(waiting);
        resolve();
        // Without this a browser that is short of space may clear the site's data.
        void navigator.storage.persist();
        return new Promise(() => undefined);
      })
      .catch(reject);
  });
  return claim;
}

export function onStorageBusy(listener: () => void) {
  reportBusy = listener;
}
