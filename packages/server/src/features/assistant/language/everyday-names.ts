// What people call things, beyond the catalogue's own names.
import { listOf, phrasesIn } from './words';

const HEATING =
  'furnace oil-furnace electric-furnace boiler heat-pump mini-split packaged-unit';
const COOLING =
  'air-conditioner heat-pump mini-split packaged-unit room-air-conditioner';
const HOT_WATER = 'water-heater tankless-water-heater';
const COOKING = 'range wall-oven cooktop';

const tableOf = (
  rows: Record<string, string>,
): [phrase: string, values: string[]][] =>
  Object.entries(rows).flatMap(([phrases, values]) =>
    phrasesIn(phrases).map((phrase): [string, string[]] => [
      phrase,
      listOf(values),
    ]),
  );

/** Names that may mean any of several types. */
export const LOOSE_NAMES = tableOf({
  heater: `${HEATING} ${HOT_WATER} space-heater`,
  'heating system | heating unit': HEATING,
  'hvac | hvac system | hvac unit | heating and cooling': `${HEATING} ${COOLING} air-handler`,
  'ac unit | outdoor unit | outside unit | cooling system': COOLING,
  'alarm | detector | smoke and co alarm | smoke co alarm | smoke and co detector':
    'smoke-alarm co-alarm',
  opener: 'garage-door-opener',
  sump: 'sump-pump',
  'hwh | wh': HOT_WATER,
  'washing mashine | clothes washing machine': 'washer',
  'frig | refridgerator | frige': 'refrigerator',
  'dw | dishwashing machine': 'dishwasher',
  micro: 'microwave',
  'insinkerator | garbage disposer': 'garbage-disposal',
});

/** Where a home has none of a type, these do its job. */
export const STAND_INS = new Map(
  tableOf({
    'range | wall-oven | cooktop': COOKING,
    freezer: 'refrigerator',
    'air-conditioner': COOLING,
    furnace: HEATING,
    'water-heater | gas-water-heater | electric-water-heater': HOT_WATER,
    'gas-dryer | electric-dryer': 'dryer',
    'gas-range | electric-range': 'range',
    'shingle-roof': 'metal-roof flat-roof',
    'standby-generator': 'portable-generator',
  }),
);

/** Words that point to a unit where the message names none. */
export const HINTS = tableOf({
  'hot water | shower | lukewarm | pilot | rusty': HOT_WATER,
  'dishes | glasses | plates': 'dishwasher',
  'ice | milk | dispenser | food': 'refrigerator ice-maker',
  'burner | preheat | bake': COOKING,
  'lint | damp | to dry | drying': 'dryer',
  'clothes | towels': 'washer dryer',
  'salt | hard water | water is hard | water feels hard': 'water-softener',
  'chirp | chirping': 'smoke-alarm co-alarm',
  ceiling: 'shingle-roof metal-roof flat-roof',
  'heat | heating | house is cold | house is freezing | freezing in here':
    HEATING,
  'cooling | cool | house is hot': COOLING,
});

export const ROOMS =
  phrasesIn(`kitchen | basement | cellar | garage | attic | laundry | bathroom | bedroom | hallway | hall | upstairs | downstairs
  utility | crawlspace | backyard | yard | shed | closet | living room | outside | outdoors`);

/** Each with the beginnings of words that such a partner's trade or name would have. */
export const TRADES = tableOf({
  'plumber | plumbing company | plumbing guy': 'plumb',
  electrician: 'electric',
  'roofer | roofing company | roof guy | roofing guy': 'roof',
  [['hvac', 'heating', 'furnace', 'ac']
    .flatMap(field =>
      listOf('guy company tech technician contractor people person').map(
        who => `${field} ${who}`,
      ),
    )
    .join('|')]: 'hvac heat cool',
  'appliance guy | appliance repair | appliance tech | appliance repair guy | appliance repair company | appliance repair person':
    'applian',
});

export const ANY_TRADE = phrasesIn(
  'tech | technician | contractor | repairman | repair guy | repair person | handyman | pro | professional | guy',
);

/** Parts' short names, with the words of the blueprint's names that they stand for. */
export const PART_NAMES = tableOf({
  'filter | cartridge': 'filter',
  'batteries | battery': 'battery',
  anode: 'anode rod',
  'lint trap | lint filter': 'lint screen',
  'seal | door seal | gasket': 'gasket',
  'thermocouple | thermopile': 'thermocouple',
  'blower | blower fan': 'blower motor',
  inducer: 'inducer',
  'tp valve | t p valve | pressure relief valve': 'relief valve',
  'circuit board | motherboard': 'board',
  ...Object.fromEntries(
    listOf(
      'belt hose pump motor sensor fuse element bulb board valve capacitor roller breaker',
    ).map(word => [word, word]),
  ),
});
