import * as SecureStore from "expo-secure-store";

const KEY = "belltower.session";
// A backup restored on another phone must not be signed in.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readVault = () => SecureStore.getItemAsync(KEY, OPTIONS);

export const writeVault = (text) => SecureStore.setItemAsync(KEY, text, OPTIONS);

export const clearVault = () => SecureStore.deleteItemAsync(KEY, OPTIONS);
