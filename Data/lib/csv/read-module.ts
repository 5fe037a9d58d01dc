import { HOME_MODULES, type HomeModule, MODULE_NAMES } from '../modules';

const OTHER_NAMES: Record<HomeModule, string> = {
  hvac: 'heating, cooling, heat, heating and cooling, heating and air, ac, air conditioning, ventilation, climate, climate control',
  plumbing: 'water, hot water',
  electrical: 'electric, electricity, power, lighting',
  solar: 'pv, photovoltaic, solar power',
  appliances:
    'kitchen appliances, home appliances, major appliances, laundry, white goods',
  roofing: 'roof',
  pool_spa: 'pool, spa, swimming pool, pools and spas',
  exterior: 'outdoor, outside, yard, garden, landscaping',
  other: 'misc, miscellaneous, general',
};

const keyOf = (name: string): string =>
  name.toLowerCase().replace(/\band\b|s\b|[^a-z]/g, '');

const MODULE_BY_KEY = new Map(
  HOME_MODULES.flatMap(module =>
    [module, MODULE_NAMES[module], ...OTHER_NAMES[module].split(',')].map(
      name => [keyOf(name), module] as const,
    ),
  ),
);

/** A module as people write it, alone or in a list of tags such as "Kitchen; Appliances". */
export function readModule(text: string): HomeModule | undefined {
  return [text, ...text.split(/[;,/|>&]/)]
    .map(name => MODULE_BY_KEY.get(keyOf(name)))
    .find(Boolean);
}
