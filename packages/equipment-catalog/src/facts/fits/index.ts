import type { FitFact } from '../shapes';

import dishwashers from './dishwashers.json' with { type: 'json' };
import refrigerators from './refrigerators.json' with { type: 'json' };
import systems from './systems.json' with { type: 'json' };

export const FIT_FACTS = [
  ...systems,
  ...refrigerators,
  ...dishwashers,
] as FitFact[];
