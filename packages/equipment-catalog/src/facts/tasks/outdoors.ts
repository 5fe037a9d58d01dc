import type { TaskFact } from '../shapes';

export const OUTDOORS_TASKS: TaskFact[] = [
  {
    types: ['garage-door-opener'],
    key: 'test-reversal',
    title: 'Test that the door reverses',
    howTo:
      'Lay a 2x4 flat under the door and close it: it must go back up when it touches. Then block the sensors’ beam with a box as it closes. If either test fails, stop using the opener until it is mended.',
    intervalDays: 30,
    source: 'openerChecks',
  },
  {
    types: ['garage-door-opener'],
    key: 'lubricate',
    title: 'Oil the rollers, hinges and chain',
    howTo:
      'Unplug the opener. Put a little garage door lubricant on the hinges, the rollers’ bearings and the chain, but not on the tracks or a belt. Never adjust the springs or cables yourself.',
    intervalDays: 365,
    source: 'monthlyChores',
  },
  {
    types: ['shingle-roof', 'metal-roof', 'flat-roof'],
    key: 'inspect-roof',
    title: 'Inspect the roof',
    howTo:
      'From the ground, look for missing or lifted roofing, rusty flashing, cracked pipe boots and fallen branches. Look in the attic for stains. Do it after big storms too, and leave climbing to a roofer.',
    intervalDays: 180,
    months: [4, 10],
    source: 'roofChecks',
  },
  {
    types: ['skylight'],
    key: 'inspect-skylight',
    title: 'Check for leaks',
    howTo:
      'Indoors, look for stains, peeling paint and mist between the panes. Have a roofer check the flashing and clear leaves from above it.',
    intervalDays: 180,
    months: [4, 10],
    source: 'roofChecks',
  },
  {
    types: ['gutters'],
    key: 'clean-gutters',
    title: 'Clean the gutters and downspouts',
    howTo:
      'Work from a steady ladder, clear of power lines, or hire it out. Scoop out the leaves and flush each downspout with a hose. Check that the water runs away from the house.',
    intervalDays: 180,
    months: [4, 11],
    source: 'seasonalChores',
  },
  {
    types: ['deck'],
    key: 'inspect-deck',
    title: 'Inspect the deck',
    howTo:
      'Prod the posts, the joists and the board that joins the house for soft wood. Shake the rails and stairs, and look for loose or rusty fasteners. Reseal it when water no longer beads.',
    intervalDays: 365,
    months: [6],
    source: 'inspectorChores',
  },
  {
    types: ['irrigation-controller'],
    key: 'start-up',
    title: 'Check the sprinklers',
    howTo:
      'After the last frost, open the water slowly. Run each zone and look for broken, blocked or misaimed heads. Check the clock and the schedule.',
    intervalDays: 365,
    months: [4],
    source: 'monthlyChores',
  },
  {
    types: ['irrigation-controller'],
    key: 'winterize',
    title: 'Drain the lines (where the ground freezes)',
    howTo:
      'Before the first hard frost, close the supply and switch the controller off. Drain the backflow valve, and have the lines blown out.',
    intervalDays: 365,
    months: [10],
    source: 'autumnChores',
  },
  {
    types: ['lawn-mower'],
    key: 'tune-up',
    title: 'Tune up the engine (gas models)',
    howTo:
      'With the engine cold, pull the wire off the spark plug. Change the oil and the plug, and clean or replace the air filter if it has one. Have the blade sharpened.',
    intervalDays: 365,
    months: [3],
    source: 'engineCare',
  },
  {
    types: ['snow-blower'],
    key: 'tune-up',
    title: 'Tune up the engine (gas models)',
    howTo:
      'With the engine cold, pull the wire off the spark plug. Change the oil and the plug, and clean or replace the air filter if it has one. Check the belts and shear pins.',
    intervalDays: 365,
    months: [10],
    source: 'engineCare',
  },
  {
    types: ['pressure-washer', 'portable-generator'],
    key: 'tune-up',
    title: 'Tune up the engine (gas models)',
    howTo:
      'With the engine cold, pull the wire off the spark plug. Change the oil and the plug, and clean or replace the air filter if it has one. Store it empty, or with stabilizer in the fuel.',
    intervalDays: 365,
    source: 'engineCare',
  },
  {
    types: ['grill'],
    key: 'clean-and-check',
    title: 'Clean the grill and check for gas leaks',
    howTo:
      'With the grill cold and the gas off, scrape out the grease and clear the burner tubes. Then open the supply with the knobs off, and brush soapy water on the hose and joints. If it bubbles, shut the gas off and do not light it.',
    intervalDays: 365,
    source: 'grillCare',
  },
];
