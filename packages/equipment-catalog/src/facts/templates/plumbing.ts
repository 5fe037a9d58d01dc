import type { PartSlotFact } from '../shapes';

import { COMMON } from './common';

export const PLUMBING_TEMPLATES: Record<string, PartSlotFact[]> = {
  'water-heater': [
    COMMON.reliefValve,
    {
      slot: 'anode',
      kind: 'wear',
      name: 'Anode rod',
      purpose: 'Corrodes so that the tank does not.',
      whereToFind: 'In the manual’s parts list.',
    },
    {
      slot: 'drain-valve',
      kind: 'wear',
      name: 'Drain valve',
      purpose: 'Empties the tank for flushing.',
      whereToFind: 'In the manual’s parts list.',
    },
  ],
  'gas-water-heater': [COMMON.thermocouple, COMMON.igniter, COMMON.gasValve],
  'electric-water-heater': [
    COMMON.heatingElement,
    {
      slot: 'thermostat',
      kind: 'critical',
      name: 'Thermostat',
      purpose: 'Switches an element on and off.',
      whereToFind: 'On its body or label.',
    },
  ],
  'heat-pump-water-heater': [COMMON.washableFilter, COMMON.compressor],
  'tankless-water-heater': [
    COMMON.reliefValve,
    COMMON.controlBoard,
    {
      slot: 'inlet-filter',
      kind: 'filter',
      name: 'Inlet filter',
      purpose: 'Keeps grit out of the heater.',
      whereToFind: 'In the manual’s parts list.',
    },
    {
      slot: 'flow-sensor',
      kind: 'critical',
      name: 'Flow sensor',
      purpose: 'Starts the heat when a tap opens.',
      whereToFind: 'In the manual’s parts list.',
    },
  ],
  'water-softener': [
    COMMON.motor,
    {
      slot: 'seal-kit',
      kind: 'wear',
      name: 'Valve seal kit',
      purpose: 'Keeps the valve’s passages apart.',
      whereToFind: 'In the manual’s parts list.',
    },
  ],
  'water-filter': [
    COMMON.waterFilter,
    {
      slot: 'housing-seal',
      kind: 'wear',
      name: 'Housing O-ring',
      purpose: 'Seals the filter housing.',
      whereToFind: 'In the manual’s parts list.',
    },
  ],
  'reverse-osmosis': [
    COMMON.waterFilter,
    {
      slot: 'membrane',
      kind: 'filter',
      name: 'Membrane',
      purpose: 'Removes dissolved solids.',
      whereToFind: 'On the side of the cartridge.',
    },
  ],
  'uv-purifier': [
    {
      slot: 'lamp',
      kind: 'wear',
      name: 'UV lamp',
      purpose: 'Disinfects the water.',
      whereToFind: 'On the lamp’s end.',
    },
    {
      slot: 'sleeve',
      kind: 'wear',
      name: 'Quartz sleeve',
      purpose: 'Keeps the lamp dry.',
      whereToFind: 'In the manual’s parts list.',
    },
  ],
  'sump-pump': [
    {
      slot: 'float-switch',
      kind: 'wear',
      name: 'Float switch',
      purpose: 'Starts the pump as water rises.',
      whereToFind: 'On the tag on its cord.',
    },
    {
      slot: 'check-valve',
      kind: 'critical',
      name: 'Check valve',
      purpose: 'Stops water from running back.',
      whereToFind: 'On its body or label.',
    },
  ],
  'well-pump': [COMMON.pressureSwitch, COMMON.capacitor, COMMON.motor],
  'garbage-disposal': [
    {
      slot: 'splash-guard',
      kind: 'wear',
      name: 'Splash guard',
      purpose: 'Keeps water and scraps in.',
      whereToFind: 'In the manual’s parts list.',
    },
  ],
  toilet: [
    {
      slot: 'flapper',
      kind: 'wear',
      name: 'Flapper',
      purpose: 'Holds water in the tank.',
      whereToFind: 'In the manual’s parts list.',
    },
    {
      slot: 'fill-valve',
      kind: 'wear',
      name: 'Fill valve',
      purpose: 'Refills the tank.',
      whereToFind: 'On its body or label.',
    },
  ],
  faucet: [
    {
      slot: 'cartridge',
      kind: 'wear',
      name: 'Cartridge',
      purpose: 'Mixes and stops the water.',
      whereToFind: 'In the manual’s parts list.',
    },
  ],
};
