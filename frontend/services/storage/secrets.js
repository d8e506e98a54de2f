import * as SecureStore from 'expo-secure-store';

// Readable while the screen is locked, for the background task; never copied to a backup or another phone.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readSecret = (name) => SecureStore.getItemAsync(name, options);
export const writeSecret = (name, text) => SecureStore.setItemAsync(name, text, options);
export const removeSecret = (name) => SecureStore.deleteItemAsync(name, options);
