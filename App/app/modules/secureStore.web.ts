// A browser has no keychain. Local storage is private to the origin and shared by its tabs.
const keyOf = (name: string): string => `home-equipment.secret.${name}`;

export async function readSecret(name: string): Promise<string | null> {
  return localStorage.getItem(keyOf(name));
}

export async function writeSecret(name: string, value: string): Promise<void> {
  localStorage.setItem(keyOf(name), value);
}

export async function removeSecret(name: string): Promise<void> {
  localStorage.removeItem(keyOf(name));
}
