import { NUMBER_WORDS } from '@home-equipment/data/words';
import {
  faultCodes,
  findFaultCode,
} from '@home-equipment/equipment-catalog/fault-codes';

import { about, type Finding, type Question, type Topic } from '../reply';
import { askedIn, typeOf } from '../subject';

import { quotePages } from './manuals';
import { describePart, partsOf } from './parts';

const NOT_CODES =
  /^(ac|up|no|so|ok|am|as|led|red|off|now|out|but|not|hot|won|isn|don)$/;

/** What may be a code, likeliest first: "e24", "3 flashes", "f8 e1", "oe". */
function codesIn(question: Question): string[] {
  const counted = question.text
    .replace(/\bonce\b/, '1')
    .replace(/\btwice\b/, '2')
    .replace(new RegExp(`\\b(${NUMBER_WORDS.join('|')})\\b`, 'g'), word =>
      String(NUMBER_WORDS.indexOf(word) + 1),
    );
  const pairs =
    counted.match(/\b[a-z]\d+[ -]?[a-z]\d+\b|\b[ef][ :-]\d+\b/g) ?? [];
  if (pairs.length) return pairs;
  const words = askedIn({ ...question, text: counted }).split(' ');
  const withDigits = [
    ...words.filter(word => /^(?=.*\d)\w{2,5}$/.test(word)),
    ...(counted.match(/\b\d\b/g) ?? []),
  ];
  return withDigits.length
    ? withDigits
    : words.filter(word => /^[a-z]{2,3}$/.test(word) && !NOT_CODES.test(word));
}

export const fault: Topic = async question => {
  const codes = codesIn(question);
  const findings: Finding[] = [];
  let [code] = codes;
  for (const asset of question.assets) {
    const type = typeOf(asset);
    // Without a type, a brand's washer codes would answer for its dishwasher.
    if (!type) continue;
    const unit = { brand: asset.brand, type };
    const known =
      codes.map(one => findFaultCode({ ...unit, code: one })).find(Boolean) ??
      faultCodes(unit).find(
        one => one.code.includes(' ') && question.text.includes(one.code),
      );
    if (!known) continue;
    ({ code } = known);
    findings.push(
      about(
        asset,
        `code ${known.code}. ${known.meaning} Source: ${known.source.title}. The unit's own label or manual outranks this.`,
      ),
      ...(await partsOf({ ...question, assets: [asset] }))
        .filter(({ part }) => part.slot === known.slot)
        .map(describePart),
    );
  }
  if (!code)
    return findings.length
      ? findings
      : [
          {
            text: 'Tell me the unit, and the code or the number of flashes that it shows.',
          },
        ];
  // A bare number is on most pages of a manual.
  const queries = /^\d+$/.test(code)
    ? ['code', 'error', 'fault', 'flash'].map(word => `${word} ${code}`)
    : [code];
  const pages = await Promise.all(
    queries.map(query => quotePages(question, query)),
  );
  findings.push(...(pages.find(found => found.length) ?? []));
  if (findings.length) return findings;
  return [
    {
      text: `I don't know code ${code.toUpperCase()} for that. Add the unit's manual to its documents, and I will look there.`,
    },
  ];
};
