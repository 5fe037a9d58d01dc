import cooking from './cooking.json' with { type: 'json' };
import dishwashers from './dishwashers.json' with { type: 'json' };
import laundry from './laundry.json' with { type: 'json' };
import refrigerators from './refrigerators.json' with { type: 'json' };
import type { PartFact } from './shapes';
import { SYSTEM_PARTS } from './systems-files';

export const PART_FACTS: PartFact[] = [
  ...SYSTEM_PARTS,
  refrigerators,
  dishwashers,
  laundry,
  cooking,
].flat();
