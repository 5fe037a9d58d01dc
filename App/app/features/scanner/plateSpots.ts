import { typeLineage } from '@home-equipment/equipment-catalog';

/** Where makers usually put the plate, by the catalogue's type id. A variant has its broader type's place. */
export const PLATE_SPOTS: Partial<Record<string, string>> = {
  furnace:
    'Inside, on a side wall behind the upper front panel. Switch the power off before you lift the panel away.',
  boiler: 'On the side of the jacket, or inside the front door.',
  'air-conditioner':
    'On the outdoor unit, near where the pipes and the cable go in.',
  'heat-pump': 'On the outdoor unit, near where the pipes and the cable go in.',
  'mini-split':
    'On the side or underside of each indoor head. The outdoor unit has its own, above the pipes.',
  'air-handler': 'On the front of the cabinet, on or beside the blower door.',
  'room-air-conditioner':
    'On the side of the case, or behind the filter grille.',
  thermostat: 'On the back of the display, which pulls off its wall plate.',
  humidifier: 'Under the cover, or on the side that faces the duct.',
  dehumidifier: 'On the back, or behind the bucket.',
  fireplace: 'On a metal tag behind the lower grille. Let it cool first.',
  'water-heater':
    'On the side of the tank, near the yellow EnergyGuide label. A tankless heater has it on the side of its case.',
  'tankless-water-heater': 'On the side of the case.',
  'water-softener': 'Under the salt lid, or on the back of the control head.',
  'sump-pump':
    'On top of the motor, and often on a tag on the cord. Unplug it before you reach into the pit.',
  'garbage-disposal': 'On the bottom, beside the reset button.',
  'electrical-panel':
    'Inside the hinged door. Never take off the cover behind it: that exposes live parts.',
  'standby-generator': 'Under the lid, beside the control panel.',
  'smoke-alarm': 'On the back, with the date. Twist the alarm off its base.',
  'solar-inverter': 'On the side of the case.',
  refrigerator: 'Inside the fresh-food section, on a side wall or the ceiling.',
  freezer: 'On an inside wall, or on the back of a chest freezer.',
  dishwasher: 'Open the door: on its edge, or on the rim of the tub.',
  washer:
    'Inside the door frame, or under the lid or behind the controls of a top loader.',
  dryer: 'Inside the door frame.',
  range: 'On the frame behind the oven door or the bottom drawer.',
  'wall-oven': 'On the frame behind the door.',
  cooktop: 'On the underside, seen from the cabinet below.',
  microwave: 'Inside the door, on the frame or a side wall.',
  'range-hood': 'Inside, behind the grease filters.',
  'pool-pump':
    'On the side of the pump housing. The motor has a second plate of its own.',
  'pool-heater': 'On a side panel, or inside the service door.',
  'hot-tub': 'Low on the cabinet, or inside the equipment door.',
  'garage-door-opener': 'On the motor housing, often under the light cover.',
};

export function plateSpotOf(
  typeKey: string | null | undefined,
): string | undefined {
  return typeLineage(typeKey)
    .map(key => PLATE_SPOTS[key])
    .find(Boolean);
}
