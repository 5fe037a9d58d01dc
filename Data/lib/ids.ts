import { v5, v7 } from 'uuid';

export function newId(): string {
  return v7();
}

/** The same id on every device, so that two of them never make one thing twice. */
export function derivedId(parentId: string, name: string): string {
  return v5(name, parentId);
}
