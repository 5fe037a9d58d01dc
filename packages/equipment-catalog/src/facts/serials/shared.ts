export const MONTHS_A_TO_M = 'ABCDEFGHJKLM';

export const CARRIER = ['Carrier', 'Bryant', 'Payne', 'Day & Night'];
export const ICP = [
  'ICP',
  'Tempstar',
  'Arcoaire',
  'Airquest',
  'Heil',
  'Comfortmaker',
];
export const TRANE = ['Trane', 'American Standard'];
export const LENNOX = [
  'Lennox',
  'Armstrong Air',
  'Ducane',
  'AirEase',
  'Concord',
  'Aire-Flo',
];
export const GOODMAN = ['Goodman'];
export const YORK = ['York'];
export const RHEEM = ['Rheem', 'Ruud', 'Richmond'];
export const AO_SMITH = ['A. O. Smith', 'State', 'Reliance'];
export const AMERICAN = ['American', 'Whirlpool', 'U.S. Craftmaster'];
export const WHIRLPOOL = [
  'Whirlpool',
  'KitchenAid',
  'Roper',
  'Estate',
  'Inglis',
  'Maytag',
  'Amana',
  'Jenn-Air',
];
export const GE = ['GE', 'Hotpoint', 'Café', 'Monogram'];
export const FRIGIDAIRE = [
  'Frigidaire',
  'Electrolux',
  'Gibson',
  'Kelvinator',
  'Tappan',
];
export const BOSCH = ['Bosch', 'Thermador', 'Gaggenau'];
