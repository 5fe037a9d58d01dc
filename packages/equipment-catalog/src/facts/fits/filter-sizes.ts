interface CabinetFact {
  brands: string[];
  /** Tried on the model's letters and digits. Its group is the cabinet's width code. */
  width: RegExp;
  /** The filter for a return at the side, where the maker gives one. */
  side?: string;
  /** The filter for a return at the bottom, by width code. */
  bottom: Record<string, string>;
}

const BY_LETTER = { A: '14x25x1', B: '16x25x1', C: '20x25x1', D: '24x25x1' };

// From makers' installation manuals, as tabled in
// https://github.com/wfsmith10/replacement-filter-finder/blob/HEAD/content/furnace-filter-size-by-model.html
export const FURNACE_CABINETS: CabinetFact[] = [
  {
    brands: ['Goodman', 'Amana', 'Daikin'],
    width: /^[A-Z\d]{4,6}\d{4}([A-D])/,
    side: '16x25x1',
    bottom: { ...BY_LETTER, A: '14x24x1', D: '24x24x1' },
  },
  {
    brands: ['Lennox'],
    width: /\d\d([A-D])(?:\d\d)?$/,
    side: '16x25x1',
    bottom: BY_LETTER,
  },
  {
    brands: ['Trane', 'American Standard'],
    width: /^S\d[A-Z]\d([B-D])/,
    bottom: BY_LETTER,
  },
  {
    brands: ['Carrier', 'Bryant', 'Payne'],
    width: /\d{3}[A-Z](14|17|21|24)/,
    side: '16x25x1',
    bottom: { 14: '14x25x1', 17: '16x25x1', 21: '20x25x1', 24: '24x25x1' },
  },
];

/** What shops stock most. General knowledge. */
export const COMMON_FILTER_SIZES = [
  '14x20x1',
  '14x25x1',
  '16x20x1',
  '16x25x1',
  '20x20x1',
  '20x25x1',
  '16x25x4',
  '20x25x4',
];
