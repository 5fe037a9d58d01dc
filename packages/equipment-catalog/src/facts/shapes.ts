import type { HomeModule } from '@home-equipment/data/modules';

import type { SourceId } from './sources';

/** Makers number these product lines separately, so a serial's rule depends on the line. */
export const SERIAL_KINDS = [
  'hvac',
  'water heater',
  'appliance',
  'pool',
] as const;
export type SerialKind = (typeof SERIAL_KINDS)[number];

export interface EquipmentTypeFact {
  id: string;
  name: string;
  module: HomeModule;
  /** What plates call it, besides its name. */
  plateKeywords?: string[];
  /** What people call it. Too loose to trust on a plate. */
  synonyms?: string[];
  /** The broader type whose parts, tasks and life it inherits. */
  variantOf?: string;
  /** Only where it differs from the module's. */
  serialKind?: SerialKind;
}

export interface BrandFact {
  name: string;
  /** The brand's main line comes first. */
  modules: HomeModule[];
  /** The parent maker, where that is not the brand itself. */
  maker?: string;
  aliases?: string[];
  /** Company names and domains are also printed on the plates of sister brands. */
  companies?: string[];
  domains?: string[];
  /** The name is also a word or a place, so finding it in text proves little. */
  ordinaryWord?: boolean;
}

/** The pattern is tried on the model's letters and digits. With no source, it is general knowledge. */
export type ModelFamilyFact = [
  pattern: RegExp,
  typeId: string,
  brands: string[],
  source?: SourceId,
];

export interface SerialRuleFact {
  brands: string[];
  kinds: SerialKind[];
  /** Tried on the serial's letters and digits. Groups: year, and any of yearEnd, month, week, day. */
  pattern: RegExp;
  /** The layout, in words for the owner. */
  layout: string;
  /** The first and last years to offer. */
  from: number;
  until?: number;
  /** One character for each year, starting at `from`. Without it, the year group is the year's last digits. */
  yearCodes?: string;
  /** The year codes start again when they run out. */
  repeats?: boolean;
  /** Added to a year given in digits. */
  yearOffset?: number;
  /** One character for each month. Without it, the month group is a number. */
  monthCodes?: string;
  source: SourceId;
}

export interface SerialFormatFact {
  brands: string[];
  kinds: SerialKind[];
  /** One character for each of the serial's: n is a digit, L a letter, x either. */
  masks: string[];
  source: SourceId;
}

export type CapacityUnit = 'tons' | 'BTU/h' | 'gal';

export interface CapacityRuleFact {
  types: string[];
  /** Without brands, the rule holds for any maker. */
  brands?: string[];
  /** Tried on the model in capitals, with a hyphen for each gap. Its first group is the size code. */
  pattern: RegExp;
  /** Tons and BTU/h are both coded in thousands of BTU/h. */
  unit: CapacityUnit;
  source: SourceId;
}

export type PartKind = 'filter' | 'wear' | 'critical';

export interface PartSlotFact {
  /** Assets derive their parts' ids from it, so it must never change. */
  slot: string;
  kind: PartKind;
  name: string;
  purpose: string;
  /** Where its number is printed. */
  whereToFind: string;
  quantity?: number;
  boughtBySize?: boolean;
}

export interface TaskFact {
  types: string[];
  /** Assets derive their tasks' ids from it, so it must never change. */
  key: string;
  title: string;
  /** The steps, in a few lines. */
  howTo: string;
  /** For a task done once, the days from installation. */
  intervalDays: number;
  /** The months (1 to 12) in which it falls, where the season decides and not the interval. */
  months?: number[];
  once?: true;
  slot?: string;
  /** Doing it replaces the part in `slot`, which inspecting or cleaning does not. */
  replacesPart?: true;
  /** The brand whose own interval this is. For other brands it is only typical. */
  statedBy?: string;
  onlyModels?: RegExp;
  source: SourceId;
}

export type LifeFact = [
  typeId: string,
  minYears: number,
  maxYears: number,
  source: SourceId,
];
