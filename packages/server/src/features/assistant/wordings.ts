import type { Topic } from './reply';
import { repairOrReplace, request } from './topics/advice';
import {
  age,
  identity,
  place,
  recalls,
  size,
  warranty,
} from './topics/details';
import { fault } from './topics/faults';
import { parts } from './topics/parts';
import { due, history, spending } from './topics/upkeep';
import { stemsOf } from './words';

/** How people ask about a topic. */
export interface Wording {
  topic: Topic;
  /** It matches only the words that it understands, so a gap is a look-ahead. */
  cue: RegExp;
  /** The stems of other words that leave the question within the topic. */
  related: Set<string>;
}

function wording(topic: Topic, cues: RegExp[], related: string): Wording {
  const cue = cues.map(({ source }) => source).join('|');
  return {
    topic,
    cue: new RegExp(`\\b(?:${cue})\\w*`, 'g'),
    related: stemsOf(related),
  };
}

const TIMES = 'time day week month year date today now soon weekend';
const SEASONS = 'spring summer fall autumn winter season';
const TRADES = 'tech technician contractor plumber electrician guy company pro';

export const FAULT = wording(
  fault,
  [
    /(?<!to )code|error|fault\b|flash|blink|[ef]-?\d{1,3}\b/,
    /(says|shows|showing|display|reads|throw)(?=.*(\d|\bmean|\b[a-z]{2}\W*$))/,
    /does \w{2,4} mean|on (the|its) (display|screen|panel)/,
  ],
  `mean light led red green amber yellow orange blue status screen panel display board control front times once
  twice long short slow fast pause keep give throw read wrong flash blink number appear pop indicate row`,
);

export const PARTS = wording(
  parts,
  [
    /parts?\b(?! of the (house|home))|filter|cartridge|order|reorder|buy\b|spare|fits?\b|compatible/,
    /where(?= (can|do|could) (i|we) (get|buy|order))/,
  ],
  `size dimension measurement thick number take use kind type model brand correct right exact proper purchase
  pick grab store amazon online link swap stock list recommend inch`,
);

/** The first that matches answers, so narrower wordings come first. */
export const WORDINGS = [
  FAULT,
  wording(
    recalls,
    [/recall|cpsc|safety (notice|warning|alert|bulletin|issue)/],
    'affect announce aware known open active issue safety government manufacturer model notice under subject list worry',
  ),
  wording(
    warranty,
    [
      /warrant|guarantee|cover(s|ed|age)?\b/,
      /(will|would)(?=.* (pay for|for free))/,
    ],
    `${TIMES} under end expire expiration run valid good active left long longer remaining pay free break die
    fail manufacturer maker factory lapse status period effect`,
  ),
  wording(
    request,
    [
      /quote|estimate|bid\b|request|appointment|come (out|and|by|over|look|fix)/,
      /(book|contact|send|hire|e-?mail)\b|call\b(?<!service call)/,
      /(need|want|get|find|have) (a |an |the |my )?(some(one|body)|tech|pro\b|repair ?man|contractor|plumber|electrician)/,
      /who (services|handles|maintains|looks after|takes care|is (my|our)|can|do (i|we) use)|who's (my|our)|who(?=.*\b(call|contact|hire))/,
      /(schedule|arrange|set up) (a|an|some|service)\b/,
      /(how much|what)(?= (is|would|will|for|does)\b.*\b(a new\b|to (replace|fix|repair)))|price (for|of|on) a new/,
    ],
    `${TIMES} ${TRADES} someone somebody look visit come cost price partner tune inspect inspection hvac heating ask`,
  ),
  wording(
    repairOrReplace,
    [
      /(repair|fix)\w*(?=.* or )|or (just )?(repair|fix|replace)|worth (fix|repair|keep|sav|it)|too old/,
      /longer|life|lives\b|(years|time) (\w+ ){0,4}left|last legs|way out|worn out|(about|going) to (die|fail)/,
      /when will(?=.*\b(die|fail|give out|wear out))/,
      /how (long|many( more)? years)(?= (will|do|does|should|can|before|until|till)\b.*\b(last|die|fail|replac|out))/,
      /(time to|time for|should (i|we)|need|due for|ready for|budget\w* for|sav\w+ (up )?for)(?= (replac\w+|upgrade|get a new|buy a new|a new)\b)/,
    ],
    `${TIMES} worth keep money expect expectancy typical usually normally average end old buy upgrade die fail
    plan budget save sense better near likely remaining span`,
  ),
  wording(
    spending,
    [
      /spen[dt]|cost|paid|pay|expens|money|receipt|bills?\b|invoice|charge\b|charged|dollars/,
      /how much (was|were|did|have|has)/,
    ],
    `${TRADES} total altogether far overall year date most biggest sunk sink put into add visit call upkeep latest
    recent amount`,
  ),
  wording(
    age,
    [
      /how old|how many years|old\W*$|age[sd]?\b|old(er|est)|new(er|est)|young(er|est)|(what|which) year|vintage/,
      /(?<!who )made\b|built|manufacture[d ]|install(ed|ation|\b)|how long (have|has)/,
      /(when|how long ago)(?=.*\b(put in|go in|went in|buy|bought|purchase|(i|we) (get|got)))/,
    ],
    `${TIMES} old put buy bought purchase own long ago went original first running`,
  ),
  wording(
    due,
    [
      /due\b|overdue|how (often|frequent|regular)|interval|coming up|upcoming|next\b|remind|schedul/,
      /behind|miss(ed|ing)|forg[eo]t|neglect|late\b|chore|task|to.?do\b(?= list)|checklist|up to date|caught up/,
      /needs? (to do|to take care|to be done|doing|attention)|(should|must) (i|we) (be )?(do|doing|take care)|when (should|do|does|must|will)/,
    ],
    `${TIMES} ${SEASONS} list past attention care pending outstanding every supposed before around job`,
  ),
  wording(
    history,
    [
      /history|log\b|logged|serviced|worked on|looked at|when( was| were| did|'d)|(been|was|were) done|ever\b|recently|lately/,
      /last(?=.*(servic|replac|chang|swap|clean|flush|drain|fix|repair|time|inspect|tune|check|work|maint|visit))/,
      /(latest|recent|past|previous) (work|maint|visit|repair|service)|how long (ago|since)/,
      /what(?= did .* (do|fix|replace)\b)|(has|have)(?=.*\b(replaced|changed|swapped|cleaned|flushed|repaired|fixed)\b)/,
      /did(?= \w+ (service|replace|change|swap|clean|flush|repair|fix)\b)/,
    ],
    `${TIMES} ${TRADES} ago long since most latest visit record past before look check came anyone someone`,
  ),
  wording(
    due,
    [
      /maint[ae]|upkeep|(need|have|time|supposed) to (flush|clean|change|drain|test|inspect|service)/,
    ],
    `${TIMES} ${SEASONS} regular routine require`,
  ),
  PARTS,
  wording(
    size,
    [
      /size|how (big|large|powerful)|capacity|tons?\b|tonnage|gallon|btu|kw\b|cubic|cu\.? ?ft/,
      /how much(?=.* hold)/,
    ],
    'hold rated rating tank feet output water load cooling heating volume',
  ),
  wording(
    identity,
    [
      /serial|s\/n|sn\b|model|brand|who (makes|made)|manufacturer|(what|which|the) (make|kind|type)/,
      /what (equipment|appliances|units)|list\b|inventory|do (i|we) (have|own)|tell me about|details|info|specs/,
    ],
    'number make name own record',
  ),
  wording(
    place,
    [/where|locat|(which|what) (room|floor|part of the (house|home))/],
    'keep kept installed situated sit live',
  ),
];

/** Words that leave any question what it was: small talk, and the most general words of the field. */
export const HARMLESS = stemsOf(
  `able actually again all already also am anybody anyone anything anymore approximately aren as been being both
  but cant check currently curious didn doesn doing don done each else even everything exactly find forget give
  going gonna got had hasn haven he hello help here hey hi idea im into isn ive just know let like ll look lot
  make many may maybe might more not now ok okay one ones other over probably put quick question re really
  remember remind right roughly see she so some something still stuff sure than thank their them then theres
  these they thing think those too try ve want wanna wasn were whats whens whether while wonder yet
  advice advise afraid ask assume away back basically because believe bit buddy come confirm correct
  curiosity current darn dear dude either enough ever exact existing figure fine folks gotta guess happen him his
  honestly hope hmm husband kinda kindly landlord later likely little mate mention mine most must myself never
  none notice oh only ours particular people possible precise pretty provide quickly rather recorded
  regarding said same saved seem several sorry specific spouse such suppose supposed tenant thought through
  told ugh um upon very wait way well went wife wish yeah yes yo
  appliance equipment machine system
  change fix maintenance repair replace replacement service swap work`,
);
