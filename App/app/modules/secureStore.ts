import { deleteItem, getItem, setItem } from 'react-native-sensitive-info';

// The library's default would ask for a face or fingerprint on every read.
const OPTIONS = { service: 'home-equipment', accessControl: 'none' } as const;

/** From the Keychain or Keystore. On iOS a secret outlives the app's removal. */
export async function readSecret(name: string): Promise<string | null> {
  return (await getItem(name, OPTIONS))?.value ?? null;
}

export async function writeSecret(name: string, value: string): Promise<void> {
  await setItem(name, value, OPTIONS);
}

export async function removeSecret(name: string): Promise<void> {
  await deleteItem(name, OPTIONS);
}
