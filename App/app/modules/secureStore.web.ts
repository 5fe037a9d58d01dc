// A browser has no keychain. Its storage is private to the origin and shared by its tabs.
import { openKeyValueStore } from '../db/keyValueStore';

const keyOf = (name: string): string => `home-equipment.secret.${name}`;

export function readSecret(name: string): Promise<string | null> {
  return openKeyValueStore().getItem(keyOf(name));
}

export function writeSecret(name: string, value: string): Promise<void> {
  return openKeyValueStore().setItem(keyOf(name), value);
}

export function removeSecret(name: string): Promise<void> {
  return openKeyValueStore().removeItem(keyOf(name));
}
