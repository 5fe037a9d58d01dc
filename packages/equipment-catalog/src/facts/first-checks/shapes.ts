import type { Citation } from '../citation';

export const SYMPTOMS = [
  'broken',
  'noStart',
  'noHeat',
  'noCool',
  'noFlame',
  'leak',
  'noise',
  'smell',
  'noDrain',
  'noSpin',
  'noFill',
  'noIce',
  'notClean',
  'notDry',
  'frozen',
  'cutsOut',
  'runsOn',
  'chirp',
  'door',
  'hardWater',
  'trips',
] as const;
export type Symptom = (typeof SYMPTOMS)[number];

export interface CheckTable {
  /** Type ids, or "any". */
  types: string[];
  checks: {
    symptoms: Symptom[];
    steps: string;
    /** It follows "Call someone". */
    whenToCall: string;
    slots?: string[];
    source: Citation;
  }[];
}

export const GENERAL: Citation = ['general', 'General knowledge'];
