/** The most that a value can have when another reading, or another place on the plate, has as good a claim. */
export const DISPUTED = 0.55;
/** No reading is surer than this. */
export const CERTAIN = 0.99;
/** Two claims closer than this are as good as each other. */
export const TIE = 0.04;
export const MAX_ALTERNATIVES = 3;

/** Independent pieces of evidence, each of which would do alone. */
export const either = (...chances: number[]): number =>
  1 - chances.reduce((miss, chance) => miss * (1 - chance), 1);
