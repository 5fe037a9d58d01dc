import type { FitFact } from '../shapes';

import dishwashers from './dishwashers.json';
import refrigerators from './refrigerators.json';
import systems from './systems.json';

export const FIT_FACTS = [
  ...systems,
  ...refrigerators,
  ...dishwashers,
] as FitFact[];
