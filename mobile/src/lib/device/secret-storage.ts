import * as SecureStore from 'expo-secure-store';

export function readSecret(key: string): Promise<string | null> {
  // A value that the Android keystore can no longer decrypt counts as missing.
  return SecureStore.getItemAsync(key).catch(() => null);
}

export function writeSecret(key: string, value: string): Promise<void> {
  return SecureStore.setItemAsync(key, value, {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
}

export function deleteSecret(key: string): Promise<void> {
  return SecureStore.deleteItemAsync(key);
}
