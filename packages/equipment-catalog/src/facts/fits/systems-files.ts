import type { PartFact } from './shapes';
import air from './systems-air.json' with { type: 'json' };
import furnaces from './systems-furnaces.json' with { type: 'json' };
import garage from './systems-garage.json' with { type: 'json' };
import generators from './systems-generators.json' with { type: 'json' };
import pools from './systems-pools.json' with { type: 'json' };
import water from './systems-water.json' with { type: 'json' };

export const SYSTEM_PARTS: PartFact[][] = [
  air,
  furnaces,
  garage,
  generators,
  pools,
  water,
];
