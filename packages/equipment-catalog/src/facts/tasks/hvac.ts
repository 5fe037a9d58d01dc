import type { TaskFact } from '../shapes';

const FILTER_MEDIA = {
  types: ['air-cleaner'],
  key: 'replace-media',
  title: 'Replace the filter media',
  howTo:
    'Switch the system off and take off the cabinet’s door. Slide out the old media, and fit the new with its arrow pointing toward the blower.',
  intervalDays: 365,
  slot: 'filter-media',
  replacesPart: true,
} satisfies Partial<TaskFact>;

const WATER_PANEL = {
  types: ['humidifier'],
  key: 'replace-water-panel',
  title: 'Replace the water panel',
  howTo:
    'Turn off the humidifier’s power and water. Open the cover, lift out the frame and swap the panel, with its marked edge up. Scrape scale from the tray, then turn the water on and look for drips.',
  slot: 'water-panel',
  replacesPart: true,
} satisfies Partial<TaskFact>;

export const HVAC_TASKS: TaskFact[] = [
  {
    types: [
      'furnace',
      'oil-furnace',
      'electric-furnace',
      'air-handler',
      'packaged-unit',
      'geothermal-heat-pump',
    ],
    key: 'replace-air-filter',
    title: 'Replace the air filter',
    howTo:
      'Switch the system off. Slide the old filter out of its slot, and slide in one of the same size with its arrow pointing toward the blower. Look at it monthly, and change it sooner if it is grey.',
    intervalDays: 90,
    slot: 'air-filter',
    replacesPart: true,
    source: 'hvacChecklist',
  },
  {
    types: ['furnace', 'oil-furnace', 'electric-furnace'],
    key: 'heating-check',
    title: 'Have it checked before the heating season',
    howTo:
      'Book a heating technician for early autumn. Ask them to check the burners or elements, the heat exchanger, the flue and the safety controls.',
    intervalDays: 365,
    months: [9],
    source: 'seasonalCheck',
  },
  {
    types: ['air-conditioner'],
    key: 'cooling-check',
    title: 'Have it checked before the cooling season',
    howTo:
      'Book a cooling technician for spring. Ask them to clean the coils, check the refrigerant charge and clear the condensate drain.',
    intervalDays: 365,
    months: [4],
    source: 'seasonalCheck',
  },
  {
    types: ['heat-pump', 'packaged-unit', 'mini-split'],
    key: 'seasonal-check',
    title: 'Have it checked before each heating and cooling season',
    howTo:
      'Book a technician for spring and for autumn. Ask them to clean the coils, check the refrigerant charge and controls, and clear the condensate drain.',
    intervalDays: 180,
    months: [4, 10],
    source: 'seasonalCheck',
  },
  { ...FILTER_MEDIA, statedBy: 'Aprilaire', source: 'aprilaireInterval' },
  { ...FILTER_MEDIA, statedBy: 'Lennox', source: 'lennoxMedia' },
  {
    ...WATER_PANEL,
    intervalDays: 180,
    source: 'aprilaire400',
    onlyModels: /^400[A-Z]?$/,
  },
  {
    ...WATER_PANEL,
    intervalDays: 365,
    statedBy: 'Aprilaire',
    source: 'aprilaireHumidifiers',
  },
  {
    types: ['boiler'],
    key: 'heating-check',
    title: 'Have it checked before the heating season',
    howTo:
      'Book a heating technician for early autumn. Ask them to check the burner, the flue, the water pressure, the relief valve and the expansion tank.',
    intervalDays: 365,
    months: [9],
    source: 'inspectorChores',
  },
  {
    types: ['geothermal-heat-pump'],
    key: 'heating-check',
    title: 'Have it checked before the heating season',
    howTo:
      'Book a technician for early autumn. Ask them to check the ground loop’s pressure and antifreeze, the coil and the condensate drain.',
    intervalDays: 365,
    months: [9],
    source: 'inspectorChores',
  },
  {
    types: ['mini-split'],
    key: 'clean-filter',
    title: 'Clean the filters',
    howTo:
      'Switch it off, open the front and slide out the mesh filter. Vacuum it, or wash it in lukewarm water, and let it dry fully before it goes back.',
    intervalDays: 30,
    slot: 'washable-filter',
    source: 'miniSplitCare',
  },
  {
    types: ['room-air-conditioner'],
    key: 'clean-filter',
    title: 'Clean the filter',
    howTo:
      'Switch it off, open the front and slide out the mesh filter. Vacuum it, or wash it in lukewarm water, and let it dry fully before it goes back.',
    intervalDays: 90,
    slot: 'washable-filter',
    source: 'coolingFilters',
  },
  {
    types: ['ventilator'],
    key: 'clean-filter',
    title: 'Clean the filters and the outside intake',
    howTo:
      'Unplug the unit. Vacuum the filters, wash them in mild soapy water and let them dry. Wipe the drain tray, and clear the intake hood outside.',
    intervalDays: 90,
    slot: 'air-filter',
    source: 'ventilatorCare',
  },
  {
    types: ['ventilator'],
    key: 'clean-core',
    title: 'Clean the core',
    howTo:
      'Unplug the unit and slide the core out. Vacuum it. Soak it only if the manual allows: water ruins a paper core. Put it back the same way up.',
    intervalDays: 365,
    slot: 'core',
    source: 'ventilatorCare',
  },
  {
    types: ['fireplace', 'wood-stove'],
    key: 'chimney-check',
    title: 'Have it and its chimney or vent inspected',
    howTo:
      'Book a certified sweep or hearth technician before the first fire. Ask them to check the flue for deposits, nests and cracks, and to sweep it if needed.',
    intervalDays: 365,
    months: [9],
    source: 'chimneyCheck',
  },
  {
    types: ['dehumidifier'],
    key: 'clean-filter',
    title: 'Clean the filter',
    howTo:
      'Unplug it and slide out the mesh filter. Vacuum or rinse it, and let it dry before it goes back. Wash the bucket too, or check the drain hose.',
    intervalDays: 28,
    slot: 'washable-filter',
    source: 'dehumidifierCare',
  },
  {
    types: ['exhaust-fan'],
    key: 'clean-fan',
    title: 'Clean the fan and its grille',
    howTo:
      'Turn it off at its breaker. Pull the grille down, squeeze its spring clips and wash it. Vacuum the fan and its housing, and refit the grille when it is dry.',
    intervalDays: 365,
    source: 'exhaustFanCare',
  },
];
