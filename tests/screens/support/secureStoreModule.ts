export const keychain = new Map();

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 'thisDeviceOnly';

export async function setItemAsync(key, value, { keychainAccessible }) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
  keychain.set(key, { value, keychainAccessible });
}

export const getItemAsync = async (key) => keychain.get(key)?.value ?? null;
export const deleteItemAsync = async (key) => void keychain.delete(key);
