import type { TaskFact } from '../shapes';

export const APPLIANCES_TASKS: TaskFact[] = [
  {
    types: ['refrigerator'],
    key: 'replace-water-filter',
    title: 'Replace the water filter',
    howTo:
      'Release the old cartridge over a towel and lock the new one in. Run a few gallons through the dispenser and throw them away, then reset the filter light.',
    intervalDays: 180,
    slot: 'water-filter',
    replacesPart: true,
    source: 'fridgeFilters',
  },
  {
    types: ['refrigerator'],
    key: 'replace-water-filter',
    title: 'Replace the water filter',
    howTo:
      'Release the old cartridge over a towel and lock the new one in. Run a few gallons through the dispenser and throw them away, then reset the filter light.',
    intervalDays: 180,
    slot: 'water-filter',
    replacesPart: true,
    statedBy: 'LG',
    source: 'lgManual',
  },
  {
    types: ['refrigerator'],
    key: 'vacuum-coils',
    title: 'Vacuum the condenser coils',
    howTo:
      'Unplug the refrigerator. Take off the toe grille, or roll it out if the coils are behind. Brush and vacuum the dust away without bending the fins.',
    intervalDays: 365,
    source: 'homeChecklist',
  },
  {
    types: ['dryer'],
    key: 'clear-duct',
    title: 'Clear the exhaust duct',
    howTo:
      'Unplug the dryer, and shut the gas valve if it has one. Take off the duct and brush it out along its whole length. Refit it without kinks, and check that the outside flap opens when it runs.',
    intervalDays: 365,
    source: 'homeChecklist',
  },
  {
    types: ['microwave'],
    key: 'wash-grease-filter',
    title: 'Wash the grease filter (over-the-range models)',
    howTo:
      'Slide the metal filters out from underneath. Soak them in hot soapy water, brush gently, rinse and let them dry before they go back.',
    intervalDays: 30,
    source: 'microwaveFilters',
  },
  {
    types: ['microwave'],
    key: 'replace-charcoal-filter',
    title: 'Replace the charcoal filter (over-the-range models)',
    howTo:
      'Only units that blow back into the kitchen have one. Unplug the microwave, take off the top grille and swap the filter. It cannot be washed.',
    intervalDays: 180,
    slot: 'charcoal-filter',
    replacesPart: true,
    source: 'microwaveFilters',
  },
];
