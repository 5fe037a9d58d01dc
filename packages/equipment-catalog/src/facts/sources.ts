/**
 * maker: the maker's own document or a government notice. trade: inspectors, retailers and repairers.
 * weak: a forum post or a page that may be machine-written. general: common knowledge, with no page consulted.
 */
export type SourceStrength = 'maker' | 'trade' | 'weak' | 'general';

export interface Source {
  title: string;
  strength: SourceStrength;
  url?: string;
}

type SourceFact = [strength: SourceStrength, title: string, url?: string];

const SOURCES = {
  general: ['general', 'General knowledge'],
  energyStar: ['maker', 'ENERGY STAR certified product lists'],
  carrierSerials: [
    'trade',
    'HVAC Consulting',
    'https://www.hvacconsulting.com/carrier',
  ],
  inspectorHandbook: [
    'trade',
    'Inspector Handbook',
    'https://inspectorhandbook.com/hvac/carrier',
  ],
  furnaceAgeChart: [
    'trade',
    'Furnace age chart',
    'https://studylib.net/doc/9049543/furnace-age-chart',
  ],
  traneSerials: [
    'trade',
    'National HVAC Parts',
    'https://nationalhvacparts.com/pages/how-old-is-my-trane',
  ],
  lennoxSerials: [
    'trade',
    'Waypoint Inspection',
    'https://waypointinspection.com/lennox-ace-age/',
  ],
  inspectorsForum: [
    'trade',
    'InterNACHI forum',
    'https://forum.nachi.org/t/age-of-lennox-furnace/185854',
  ],
  yorkSerials: [
    'trade',
    'Notes on York serials, after building-center.org (york-serial-num.md)',
    'https://github.com/mitchpaulus/dotfiles',
  ],
  nordyneSerials: [
    'weak',
    'Grokipedia',
    'https://grokipedia.com/page/Philco_HVAC_serial_number_date_codes',
  ],
  hotWaterMath: [
    'trade',
    'HotWaterMath data',
    'https://github.com/6977980-hash/hotwatermath',
  ],
  gswSerials: [
    'weak',
    'Bob Wei, on water heater dates',
    'https://bobwei.ca/cn/blog/',
  ],
  cpsc19029: ['maker', 'CPSC recall 19-029'],
  cpsc19057: ['maker', 'CPSC recall 19-057'],
  cpsc08199: ['maker', 'CPSC recall 08-199'],
  rinnaiSerials: [
    'weak',
    'Engineer Fix',
    'https://engineerfix.com/how-to-determine-the-age-of-a-rinnai-tankless-water-heater',
  ],
  whirlpoolSerials: [
    'trade',
    'Parts Dr',
    'http://blog.partsdr.com/whirlpool-appliance-age-serial-number-decoder/',
  ],
  geSerials: [
    'maker',
    'GE washer service manual',
    'https://www.easymanua.ls/mabe/gtw680bmkdg/manual?p=7',
  ],
  serialDecoder: [
    'weak',
    'Serial Decoder data',
    'https://github.com/joeybukowski3/serial-decoder',
  ],
  boschFd: [
    'maker',
    'Bosch washer service manual',
    'https://manualshive.com/ru/manual/bosch/nexxt-premium-wfmc6400uc/51857?page=7',
  ],
  boschFactory: [
    'maker',
    'Bosch dishwasher service manual',
    'https://www.easymanua.ls/bosch/she4am12u/manual?p=19',
  ],
  haywardSerials: [
    'trade',
    'Trouble Free Pool wiki',
    'https://www.troublefreepool.com/wiki/index.php?diff=4061&oldid=4060&title=Hayward_Serial_Numbers_and_Date_Codes',
  ],
  tonnage: [
    'trade',
    'Intrysys',
    'https://www.intrysys.com/tools/hvac/tonnage-from-model',
  ],
  tonnageExamples: [
    'trade',
    'How to Look at a House',
    'https://www.howtolookatahouse.com/Blog/Entries/2018/6/how-can-i-find-out-the-size-of-my-air-conditioner.html',
  ],
  goodmanSpecs: [
    'maker',
    'Goodman GMSS96 specifications',
    'https://pdfkiwi.com/documents/gmss96-gcss96-single-stage-multi-speed-gas-furnace-up-to-96-afue-5c1957c24f584',
  ],
} satisfies Record<string, SourceFact>;

export type SourceId = keyof typeof SOURCES;

export function sourceOf(id: SourceId): Source {
  const [strength, title, url]: SourceFact = SOURCES[id];
  return url ? { title, strength, url } : { title, strength };
}
