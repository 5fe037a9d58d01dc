import { readNameplate, scanNameplate } from './read-nameplate';
import { readPlateSpot } from './read-spot';

export const nameplateTasks = { readNameplate, scanNameplate, readPlateSpot };
