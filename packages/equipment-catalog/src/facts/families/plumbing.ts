import type { ModelFamilyFact } from '../shapes';

export const PLUMBING_FAMILIES: ModelFamilyFact[] = [
  [/^XG\d{2}[TMS]\d{2}/, 'gas-water-heater', ['Rheem']],
  [/^XP\d{2}[TMS]\d{2}/, 'gas-water-heater', ['Rheem']],
  [/^XE\d{2}T10H/, 'heat-pump-water-heater', ['Rheem']],
  [/^XE\d{2}[TMSP]\d{2}/, 'electric-water-heater', ['Rheem']],
  [/^PRO(?:PLUS)?G\d{2}/, 'gas-water-heater', ['Rheem', 'Ruud']],
  [/^PRO(?:PLUS)?E\d{2}/, 'electric-water-heater', ['Rheem', 'Ruud']],
  [/^PROP?H\d{2}/, 'heat-pump-water-heater', ['Rheem', 'Ruud']],
  [/^(?:RTG[HS]?|RTEX)\d{2}/, 'tankless-water-heater', ['Rheem']],
  [/^(?:22|4[1-3])V[A-Z]{0,2}\d{2}/, 'gas-water-heater', ['Rheem']],
  [/^8[1-3][VM][A-Z]{0,2}\d{2}/, 'electric-water-heater', ['Rheem']],
  [/^[GP]G\d{2}[TS]\d{2}[A-Z]/, 'gas-water-heater', ['GE']],
  [/^[GSP]E\d{2}[TMS]\d{2}[A-Z]/, 'electric-water-heater', ['GE']],
  [
    /^(?:GC[RVG][A-Z]?|GPV[A-Z]|FCG|XC[RV]L?)\d{2,3}/,
    'gas-water-heater',
    ['A. O. Smith'],
  ],
  [
    /^(?:EN[STL]B?|EC[TSL]|PN[ST])\d{2}/,
    'electric-water-heater',
    ['A. O. Smith'],
  ],
  [/^HPT[US]\d{2}/, 'heat-pump-water-heater', ['A. O. Smith']],
  [/^GS[6X]\d{2}[A-Z]{3}/, 'gas-water-heater', ['State']],
  [/^E[SN][6X]\d{2}D[A-Z]{2}/, 'electric-water-heater', ['State']],
  [
    /^U?RG[12](?:PV|DV|PDV)?\d{2,3}[TSLH]\d/,
    'gas-water-heater',
    ['Bradford White'],
  ],
  [/^RE[123]\d{2}[TSLU]\d/, 'electric-water-heater', ['Bradford White']],
  [/^RE2H\d{2}/, 'heat-pump-water-heater', ['Bradford White']],
  [/^MI\d{2,4}[TSL]\d{1,2}[A-Z]{2,3}/, 'gas-water-heater', ['Bradford White']],
  [
    /^(?:REU[A-Z]{1,3}\d{4}|(?:RU[RCS]?|RL|RSC|RXP?)\d{2,3}[IE][NP]?$)/,
    'tankless-water-heater',
    ['Rinnai'],
  ],
  [/^NP[EN]\d{3}[ASUE]/, 'tankless-water-heater', ['Navien']],
  [
    /^(?:NRC?P?\d{2,4}(?:DV|OD|SV)|EZ\d{2,3}DV)/,
    'tankless-water-heater',
    ['Noritz'],
  ],
  [/^WHES\d{2}/, 'water-softener', ['Whirlpool']],
  [/^GX[SM][FH]\d{2}/, 'water-softener', ['GE']],
  [/^BADGER\d/, 'garbage-disposal', ['InSinkErator']],

  [/^M[12]\d{2}[RSTL]\dD[SF]/, 'electric-water-heater', ['Bradford White']],
  [/^UPS?(?:15|26|43)\d{2,3}[BFS]/, 'circulator-pump', ['Grundfos']],
];
