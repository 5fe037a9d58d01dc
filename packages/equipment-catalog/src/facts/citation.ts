import type { Source, SourceStrength } from './sources';

/** A source written beside its fact, so that facts which only the server needs stay out of the app. */
export type Citation = [strength: SourceStrength, title: string, url?: string];

export const toSource = ([strength, title, url]: Citation): Source => ({
  strength,
  title,
  url,
});
