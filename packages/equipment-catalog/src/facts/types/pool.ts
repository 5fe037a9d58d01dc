import type { EquipmentTypeFact } from '../shapes';

export const POOL_TYPES: EquipmentTypeFact[] = [
  {
    id: 'pool-pump',
    name: 'Pool pump',
    module: 'pool_spa',
    plateKeywords: ['swimming pool pump', 'spa pump', 'variable speed pump'],
  },
  {
    id: 'pool-filter',
    name: 'Pool filter',
    module: 'pool_spa',
    plateKeywords: [
      'cartridge filter',
      'sand filter',
      'D.E. filter',
      'swimming pool filter',
    ],
    synonyms: ['pool cartridge filter'],
  },
  {
    id: 'pool-heater',
    name: 'Pool heater',
    module: 'pool_spa',
    plateKeywords: [
      'pool and spa heater',
      'pool/spa heater',
      'spa heater',
      'pool heat pump',
    ],
  },
  {
    id: 'salt-chlorinator',
    name: 'Salt chlorinator',
    module: 'pool_spa',
    plateKeywords: ['chlorine generator', 'salt cell', 'chlorinator'],
    synonyms: ['salt system'],
  },
  {
    id: 'pool-cleaner',
    name: 'Pool cleaner',
    module: 'pool_spa',
    plateKeywords: ['robotic cleaner'],
    synonyms: ['pool robot', 'pool vacuum'],
  },
  {
    id: 'pool-controller',
    name: 'Pool controller',
    module: 'pool_spa',
    plateKeywords: ['pool control', 'pool and spa control'],
    synonyms: ['pool automation'],
  },
  {
    id: 'hot-tub',
    name: 'Hot tub',
    module: 'pool_spa',
    plateKeywords: [
      'self-contained spa',
      'portable spa',
      'spa pack',
      'spa controller',
      'spa control',
    ],
    synonyms: ['spa'],
  },
];
