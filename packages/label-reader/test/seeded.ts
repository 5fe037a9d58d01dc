export type Random = () => number;

/** Numbers from 0 up to 1, the same ones for the same seed. */
export function seeded(seed: number): Random {
  let state = Math.imul(seed + 1, 0x9e3779b9);
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return (Math.imul(state ^ (state >>> 15), 0x2c1b3c6d) >>> 0) / 2 ** 32;
  };
}

export function pick<Item>(random: Random, items: ArrayLike<Item>): Item {
  return items[Math.floor(random() * items.length)]!;
}

/** Fills each # with a digit and each ? with a letter. */
export function fill(random: Random, mask: string): string {
  return mask.replace(/[#?]/g, slot =>
    pick(random, slot === '#' ? '0123456789' : 'ABCDEFGHJKLM'),
  );
}
