/**
 * What one source says that a part fits. It has one of `models`, `series` and `range`, each separated by spaces.
 * A pattern covers a whole model number, without its punctuation: * is any run, ? one character, [A-C] one of these.
 */
export interface FitFact {
  /** Whole model numbers that the source lists: an exact fit. */
  models?: string;
  /** Patterns of a series or platform: a likely fit. The pattern with the most fixed characters wins. */
  series?: string;
  /** Patterns of the units for which it is one of the maker's few parts for the job. Often just *. */
  range?: string;
  /** Holds only under these brands, separated by commas. */
  brands?: string;
  /** The pairing is inferred, conditional or weakly sourced, so it is never an exact fit. */
  unconfirmed?: boolean;
  /** Of interchangeable parts, such as two grades of one filter, this is the one to show. */
  usual?: boolean;
  /** The page's address, where it is not the part's own source. */
  source?: string;
}

export interface PartFact {
  maker: string;
  /** The number to order it by today. */
  partNumber: string;
  /** What its box calls it, where that is not its number. */
  boxName?: string;
  /** Equipment types, separated by spaces. */
  type: string;
  slot: string;
  /** What tells it from the others for its slot: where it sits, its shape, what is printed on it. */
  detail?: string;
  size?: string;
  note?: string;
  /** Brands of other makers whose units take it, separated by commas. */
  soldFor?: string;
  /** Its service number and the numbers that it supersedes, separated by spaces. */
  replaces?: string;
  /** The address of the page that gives its number and job. */
  source: string;
  fits?: FitFact[];
}
