import type { TaskFact } from '../shapes';

const WATER_FILTER = {
  types: ['refrigerator'],
  key: 'replace-water-filter',
  title: 'Replace the water filter',
  howTo:
    'Release the old cartridge over a towel and lock the new one in. Run a few gallons through the dispenser and throw them away, then reset the filter light.',
  intervalDays: 180,
  slot: 'water-filter',
  replacesPart: true,
} satisfies Partial<TaskFact>;

export const APPLIANCES_TASKS: TaskFact[] = [
  { ...WATER_FILTER, source: 'fridgeFilters' },
  { ...WATER_FILTER, statedBy: 'LG', source: 'lgManual' },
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
  {
    types: ['washer'],
    key: 'clean-washer',
    title: 'Clean the washer',
    howTo:
      'Run it empty on its cleaning cycle, or its hottest, with washer cleaner or bleach (never both). Rinse the dispenser, wipe the door seal and leave the door open to dry.',
    intervalDays: 30,
    statedBy: 'Whirlpool',
    source: 'whirlpoolWasherCare',
  },
  {
    types: ['washer'],
    key: 'replace-hoses',
    title: 'Replace the fill hoses',
    howTo:
      'Unplug the washer and close both taps. Undo the hoses over a bucket, and fit new ones with new rubber washers, hot to hot. Open the taps and look for drips. Change a bulging or cracked hose at once.',
    intervalDays: 1825,
    slot: 'fill-hose',
    replacesPart: true,
    statedBy: 'Whirlpool',
    source: 'whirlpoolWasherCare',
  },
  {
    types: ['dishwasher'],
    key: 'clean-filter',
    title: 'Clean the filter',
    howTo:
      'Pull out the lower rack and twist the filter out of the floor, watching for broken glass. Brush it under the tap and lock it back in. Clear any blocked holes in the spray arms.',
    intervalDays: 30,
    slot: 'sump-filter',
    source: 'applianceCare',
  },
  {
    types: ['range', 'wall-oven'],
    key: 'check-door-gasket',
    title: 'Check the oven’s door gasket',
    howTo:
      'With the oven cold, look along the gasket for tears, gaps and flat spots. Do not scrub it. Replace it if heat escapes around the door.',
    intervalDays: 180,
    source: 'applianceCare',
  },
  {
    types: ['gas-range'],
    key: 'clean-burners',
    title: 'Clean the burner caps and ports',
    howTo:
      'With the burners off and cold, lift off the grates and caps and wash them. Clear the ports with a pin. Dry everything and seat the caps flat: each flame should be even and blue.',
    intervalDays: 30,
    source: 'applianceCare',
  },
  {
    types: ['range-hood'],
    key: 'wash-grease-filter',
    title: 'Wash the grease filters',
    howTo:
      'Unclip the metal filters and soak them in hot soapy water, or run them through the dishwasher on a gentle cycle. Let them dry before they go back.',
    intervalDays: 30,
    slot: 'grease-filter',
    source: 'zephyrHoods',
  },
  {
    types: ['range-hood'],
    key: 'replace-charcoal-filter',
    title: 'Replace the charcoal filter (ductless hoods)',
    howTo:
      'Only hoods that blow back into the kitchen have one. Switch the hood off, take out the grease filter and swap the charcoal filter behind it. It cannot be washed.',
    intervalDays: 120,
    slot: 'charcoal-filter',
    replacesPart: true,
    source: 'zephyrHoods',
  },
  {
    types: ['freezer'],
    key: 'vacuum-coils',
    title: 'Vacuum the condenser coils',
    howTo:
      'Unplug the freezer. Brush and vacuum the coils behind or beneath it; on a model with hidden coils, clear its vents. Plug it back in and check that it runs.',
    intervalDays: 365,
    source: 'monthlyChores',
  },
  {
    types: ['cooktop'],
    key: 'clean-burners',
    title: 'Clean the burners',
    howTo:
      'Let it cool. On gas, wash the grates and caps, clear the ports with a wire and dry them, taking care of the ceramic igniters. On electric, clean the glass or the drip bowls.',
    intervalDays: 90,
    source: 'cooktopCare',
  },
];
