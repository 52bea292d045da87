/** A phone runs one copy of the app, so its storage is always free. */
export const lockStorage = () => Promise.resolve();

export const onStorageBusy = (_listener: () => void) => undefined;
