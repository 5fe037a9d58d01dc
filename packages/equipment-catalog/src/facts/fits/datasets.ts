const PARTSELECT = 'PartSelect listings, from a public dataset';
const AMAZON = 'Amazon listings, from a public dataset';
const PARTS_LISTS = 'Retailers’ parts lists, from a public repository';
const MAKERS_PAGES = 'Makers’ pages, as cited in a public repository';

/** What the repositories that rows cite hold, since their names do not say. */
export const DATASET_TITLES: Record<string, string> = {
  'rorocoder/instalily-case-study': PARTSELECT,
  'GorgoGerbis/PartSelect-ChatBot-JW': PARTSELECT,
  'adityasolanki205/LLM_Engineering_Learning': AMAZON,
  'anurag442003/FineTuning_LLMs': AMAZON,
  'ed-donner/llm_engineering': AMAZON,
  'vlad40000/parts-engine': PARTS_LISTS,
  'vlad40000/RoadrunnerParts': PARTS_LISTS,
  'mcostigliola321/clunk-your-appliance-assistant': MAKERS_PAGES,
  'BuckNorris0506/bucksites-tools': MAKERS_PAGES,
  'tnappliancerepair-hub/tn-appliance-tools': 'A repair firm’s job records',
  'Newenglandsupplyhouse/2026-04-20-build-me-a-help-page-for':
    'A supply house’s product names',
  'booyajones/industrial-fixes': 'A repair guide, from a public repository',
};
