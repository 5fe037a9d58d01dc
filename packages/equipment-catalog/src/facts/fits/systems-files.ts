import type { PartFact } from './shapes';
import systems from './systems.json' with { type: 'json' };

export const SYSTEM_PARTS: PartFact[][] = [systems];
