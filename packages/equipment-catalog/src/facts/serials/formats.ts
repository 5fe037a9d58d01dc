import type { SerialFormatFact } from '../shapes';

import {
  AMERICAN,
  AO_SMITH,
  CARRIER,
  FRIGIDAIRE,
  GE,
  GOODMAN,
  ICP,
  LENNOX,
  RHEEM,
  TRANE,
  WHIRLPOOL,
  YORK,
} from './shared';

export const SERIAL_FORMAT_FACTS: SerialFormatFact[] = [
  {
    brands: CARRIER,
    kinds: ['hvac'],
    masks: ['nnnnLnnnnn', 'nnnnnnnnn', 'LnLnnnnn'],
    source: 'carrierSerials',
  },
  {
    brands: ICP,
    kinds: ['hvac'],
    masks: ['Lnnnnnnnnn'],
    source: 'furnaceAgeChart',
  },
  {
    brands: TRANE,
    kinds: ['hvac'],
    masks: ['nnnnxxxxxx', 'xnnxxxxxx'],
    source: 'traneSerials',
  },
  {
    brands: LENNOX,
    kinds: ['hvac'],
    masks: ['nnnnLnnnnn', 'nnnnLnnnn'],
    source: 'lennoxSerials',
  },
  {
    brands: GOODMAN,
    kinds: ['hvac'],
    masks: ['nnnnnnnnnn'],
    source: 'inspectorsForum',
  },
  {
    brands: YORK,
    kinds: ['hvac'],
    masks: ['LnLnnnnnnn', 'LLLLnnnnnn'],
    source: 'yorkSerials',
  },
  {
    brands: RHEEM,
    kinds: ['hvac', 'water heater'],
    masks: [
      'Lnnnnnnnnn',
      'nnnnxnnnnn',
      'Lnnnnxnnnnn',
      'LLnnnnxnnnnn',
      'LLLLnnnnxnnnnn',
      'LLLLLnnnnnnnnn',
    ],
    source: 'hotWaterMath',
  },
  {
    brands: [...AO_SMITH, ...AMERICAN],
    kinds: ['water heater'],
    masks: ['nnnnnnnnnnnnn', 'nnnnxnnnnnn', 'LLnnxnnnnnn', 'Lnnxnnnnnn'],
    source: 'hotWaterMath',
  },
  {
    brands: ['Bradford White'],
    kinds: ['water heater'],
    masks: ['LLnnnnnnn', 'LLnnnnnnnn'],
    source: 'hotWaterMath',
  },
  {
    brands: ['Navien'],
    kinds: ['water heater', 'hvac'],
    masks: ['nnnnxnnxnnnnnn'],
    source: 'cpsc19057',
  },
  {
    brands: WHIRLPOOL,
    kinds: ['appliance'],
    masks: ['Lxnnnnnnn', 'LLxnnnnnnn'],
    source: 'whirlpoolSerials',
  },
  {
    brands: GE,
    kinds: ['appliance'],
    masks: ['LLnnnnnn', 'LLnnnnnnL'],
    source: 'geSerials',
  },
  {
    brands: FRIGIDAIRE,
    kinds: ['appliance'],
    masks: ['xLnnnnnnnn'],
    source: 'serialDecoder',
  },
  {
    brands: ['LG'],
    kinds: ['appliance'],
    masks: ['nnnLLxxxxnnn'],
    source: 'general',
  },
  {
    brands: ['Samsung'],
    kinds: ['appliance'],
    masks: ['xxxxxxxLxnnnnnx', 'xxxxxxxLxnnnnn'],
    source: 'general',
  },
  {
    brands: ['Hayward'],
    kinds: ['pool'],
    masks: ['nnnnnnnnnnnnnnnnn'],
    source: 'haywardSerials',
  },
];
