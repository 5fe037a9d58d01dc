import type { TaskFact } from '../shapes';

export const PLUMBING_TASKS: TaskFact[] = [
  {
    types: ['water-heater'],
    key: 'flush-tank',
    title: 'Flush the tank',
    howTo:
      'Turn off the power, or set the gas control to off. Run a hot tap until it is cool, and close the cold inlet. Drain through a hose until the water runs clear. Refill until a hot tap runs steadily before you turn the heat back on.',
    intervalDays: 365,
    statedBy: 'A. O. Smith',
    source: 'hotWaterMath',
  },
  {
    types: ['water-heater'],
    key: 'inspect-anode',
    title: 'Inspect the anode rod',
    howTo:
      'Turn off the heat and the cold inlet, run a hot tap to release the pressure, and drain a few gallons. Unscrew the rod from the top of the tank. Replace it if it is badly eaten away or its core wire shows.',
    intervalDays: 365,
    slot: 'anode',
    statedBy: 'A. O. Smith',
    source: 'hotWaterMath',
  },
  {
    types: ['water-heater'],
    key: 'test-relief-valve',
    title: 'Test the relief valve',
    howTo:
      'Check that its pipe ends at a drain or bucket, and stand clear: the water is hot. Lift the lever briefly and let it go. Call a plumber if no water flows, or if it keeps dripping.',
    intervalDays: 365,
    statedBy: 'A. O. Smith',
    source: 'hotWaterMath',
  },
  {
    types: ['tankless-water-heater'],
    key: 'descale',
    title: 'Flush out the scale',
    howTo:
      'Turn off the power and the gas, and close both water valves. Pump white vinegar through the service ports for about an hour, then rinse with fresh water. Clean the inlet filter before you turn it back on.',
    intervalDays: 365,
    statedBy: 'Rinnai',
    source: 'hotWaterMath',
  },
  {
    types: ['tankless-water-heater'],
    key: 'clean-inlet-filter',
    title: 'Clean the inlet filter',
    howTo:
      'Turn the heater off, close its water valves and let it cool. Unscrew the filter at the cold inlet, rinse it and refit it by hand.',
    intervalDays: 365,
    slot: 'inlet-filter',
    statedBy: 'Rinnai',
    source: 'hotWaterMath',
  },
  {
    types: ['sump-pump'],
    key: 'test-pump',
    title: 'Test the pump',
    howTo:
      'Pour a bucket of water slowly into the pit. The float should rise freely, and the pump should start, empty the pit and stop. Check outside that the water runs away from the house.',
    intervalDays: 90,
    source: 'sumpCare',
  },
  {
    types: ['sump-pump'],
    key: 'clean-pit',
    title: 'Clean the pump and pit',
    howTo:
      'Unplug the pump, and any backup. Lift it out, rinse its inlet and scoop the silt from the pit. Put it back, plug it in and test it with a bucket of water.',
    intervalDays: 365,
    source: 'sumpCare',
  },
  {
    types: ['water-softener'],
    key: 'check-salt',
    title: 'Check the salt',
    howTo:
      'Lift the brine tank’s lid, and add salt if it is less than half full. Prod with a broom handle to break any crust that hides a gap below.',
    intervalDays: 30,
    source: 'softenerSalt',
  },
  {
    types: ['water-softener'],
    key: 'clean-brine-tank',
    title: 'Clean the brine tank',
    howTo:
      'Let the salt run low, then set the valve to bypass and unplug it. Empty the tank away from plants, scrub it with soapy water and rinse. Refill it, leave bypass and start a regeneration.',
    intervalDays: 365,
    source: 'softenerTank',
  },
  {
    types: ['water-filter'],
    key: 'replace-water-filter',
    title: 'Replace the cartridge',
    howTo:
      'Close the water valve and release the pressure. Unscrew the housing over a bucket, wash it and fit the new cartridge, with the O-ring seated. Open the valve slowly, flush and look for drips.',
    intervalDays: 180,
    slot: 'water-filter',
    replacesPart: true,
    source: 'houseFilters',
  },
  {
    types: ['reverse-osmosis'],
    key: 'replace-water-filter',
    title: 'Replace the sediment and carbon filters',
    howTo:
      'Close the feed and tank valves, and open the tap to release the pressure. Swap each cartridge with clean hands. Look for drips, and throw away the first tankful.',
    intervalDays: 365,
    slot: 'water-filter',
    replacesPart: true,
    source: 'osmosisFilters',
  },
  {
    types: ['reverse-osmosis'],
    key: 'replace-membrane',
    title: 'Replace the membrane',
    howTo:
      'Close the feed and tank valves, and open the tap. Pull the old membrane from its housing, and push the new one in the same way round. Flush it as its instructions say before you drink.',
    intervalDays: 1095,
    slot: 'membrane',
    replacesPart: true,
    source: 'osmosisFilters',
  },
  {
    types: ['uv-purifier'],
    key: 'replace-lamp',
    title: 'Replace the lamp',
    howTo:
      'It weakens long before it goes dark. Unplug the unit, close the water and let it cool. Hold the new lamp by its ends, and reset the timer. Never look at a lit lamp.',
    intervalDays: 365,
    slot: 'lamp',
    replacesPart: true,
    source: 'houseFilters',
  },
  {
    types: ['well-pump'],
    key: 'well-check',
    title: 'Have the well checked and its water tested',
    howTo:
      'Book a licensed well contractor. Ask for a flow test, a check of the pump, pressure tank and switch, and a laboratory test for coliform bacteria and nitrates.',
    intervalDays: 365,
    months: [4],
    source: 'wellCheck',
  },
  {
    types: ['septic-system'],
    key: 'inspect-and-pump',
    title: 'Have the tank inspected, and pumped if needed',
    howTo:
      'Book a septic contractor to measure the sludge and check the baffles and drain field. A system with pumps or floats needs this yearly. Never lean into or enter the tank.',
    intervalDays: 1095,
    source: 'septicCare',
  },
  {
    types: ['garbage-disposal'],
    key: 'clean-disposal',
    title: 'Clean the disposal',
    howTo:
      'Grind a tray of ice cubes with the water running, then flush with baking soda and hot water. Unplug it before you wipe under the splash guard, and keep your hand out of the chamber.',
    intervalDays: 30,
    source: 'monthlyChores',
  },
];
