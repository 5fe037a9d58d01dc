import { UPKEEP_SOURCES } from './tasks/sources';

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

type SourceFact = readonly [
  strength: SourceStrength,
  title: string,
  url?: string,
];

const SOURCES = {
  ...UPKEEP_SOURCES,
  general: ['general', 'General knowledge'],
  energyStar: ['maker', 'ENERGY STAR certified product lists'],
  cecInverters: ['maker', 'California Energy Commission inverter list, 2019'],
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
  partSelect: [
    'trade',
    'PartSelect listings, from public datasets',
    'https://github.com/rorocoder/instalily-case-study',
  ],
  aprilaireMedia: [
    'trade',
    'Discount Filter Store',
    'https://www.discountfilterstore.com/blogs/article/how-to-replace-an-aprilaire-filter',
  ],
  swimClear: [
    'trade',
    'PoolDial',
    'https://pooldial.com/resources/articles/hayward/swimclear/hayward-swimclear-clean-cartridges',
  ],
  lennoxMedia: [
    'maker',
    'Lennox manual 505,132M',
    'https://abcdocz.com/doc/1349808/warning-caution-caution',
  ],
  starClear: [
    'maker',
    'Hayward Star-Clear manual',
    'https://manualshive.com/ru/manual/hayward/star-clear/2111149?page=5',
  ],
  saltCells: [
    'trade',
    'PST Pool Supplies',
    'https://www.pstpoolsupplies.com/collections/salt-chlorine-generator-chlorinator-parts-replacement-cell',
  ],
  lennoxBoxFilters: [
    'weak',
    'Engineer Fix',
    'https://engineerfix.com/how-to-replace-an-hcc16-28-replacement-filter',
  ],
  hvacForum: [
    'weak',
    'HVAC Site forum',
    'https://www.hvacsite.com/threads/control-board-not-seeing-flame-sensor-complicated.6412/?u=29110',
  ],
  repairGroup: [
    'weak',
    'sci.electronics.repair',
    'http://groups.google.com/group/sci.electronics.repair/t/637a15cbd17126b',
  ],
  aprilaire400: [
    'trade',
    'IAQ Source',
    'http://www.iaqsource.com/article.php/maintenance-tips-for-aprilaire-model-400-400a-humidifier/?id=38',
  ],
  aprilaire600: [
    'weak',
    'Grokipedia',
    'https://grokipedia.com/page/AprilAire_600A',
  ],
  honeywellWick: [
    'weak',
    'Engineer Fix',
    'https://engineerfix.com/how-to-maintain-and-troubleshoot-a-honeywell-hcm-350',
  ],
  lgManual: [
    'maker',
    'LG refrigerator manual',
    'https://pro-manuals.com/m/lg/refrigerators/24-cu-ft-smart-wi-fi-enabled-french-door-counter-depth-refrigerator-lrfxc2406d-32867/user-manual-50292/page-47.html',
  ],
  furnaceOutlet: [
    'trade',
    'The Furnace Outlet',
    'https://thefurnaceoutlet.com/blogs/videos/what-is-a-furnace-hot-surface-ignitor-and-how-does-it-work',
  ],
  hvacChecklist: [
    'trade',
    'HomeWorks',
    'https://blog.myhomeworks.ca/2019/06/13/checklist-to-extend-the-life-of-your-homes-hvac/',
  ],
  seasonalCheck: [
    'trade',
    'TJ’s Air and Heat, citing ENERGY STAR',
    'http://tjsairandheat.com/checklist/',
  ],
  aprilaireInterval: [
    'maker',
    'Aprilaire',
    'http://blog.aprilaire.com/2011/06/how-often-should-i-change-my-aprilaire-air-cleaner-filter/',
  ],
  aprilaireHumidifiers: [
    'maker',
    'Aprilaire',
    'https://www.aprilaire.com/blog/faqs-aprilaire-humidifiers/',
  ],
  generacManual: [
    'maker',
    'Generac air-cooled generator manual',
    'https://manualsonline.com/manuals/mfg/generac/6461.html?p=25',
  ],
  haywardCell: [
    'trade',
    'PoolGear, citing Hayward',
    'http://www.poolgear.com/blog/2012/10/maintaining-the-pro-logic-pool-control/',
  ],
  fridgeFilters: [
    'trade',
    'CBS News',
    'https://www.cbsnews.com/newyork/essentials/how-often-should-you-change-your-refrigerators-water-filter/',
  ],
  homeChecklist: [
    'trade',
    'Dome',
    'https://domehomeapp.com/articles/home-energy-savings-checklist',
  ],
  microwaveFilters: [
    'trade',
    'SlashGear',
    'https://www.slashgear.com/1970757/how-to-clean-microwave-filter/',
  ],
  lifeChart: [
    'trade',
    'InterNACHI’s chart, as reported by Homes and Order',
    'https://homesandorder.com/post/how-long-will-it-last',
  ],
  lifeTable: [
    'trade',
    'Triple M life expectancy table',
    'https://triplem.us.com/ArtLifeExpTable.html',
  ],
  lifeList: [
    'trade',
    'Get Orlando Real Estate',
    'https://www.getorlandorealestate.com/blog/life-expectancies-appliances',
  ],
  lifeBlog: [
    'weak',
    'Home appliances blog',
    'http://hi-appliances.blogspot.com/2009/05/home-appliances-how-long-do-they-last.html',
  ],
} satisfies Record<string, SourceFact>;

export type SourceId = keyof typeof SOURCES;

export function sourceOf(id: SourceId): Source {
  const [strength, title, url]: SourceFact = SOURCES[id];
  return url ? { title, strength, url } : { title, strength };
}
