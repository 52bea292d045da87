import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

// A refresh can end after the phone has locked, and a backup must not carry a session to a second phone.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets = {
  getItem: (key: string) => getItemAsync(key, OPTIONS),
  setItem: (key: string, value: string) => setItemAsync(key, value, OPTIONS),
  removeItem: (key: string) => deleteItemAsync(key, OPTIONS),
};
