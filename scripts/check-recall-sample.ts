// Holds the matcher's hits and false alarms on real recalls: npx tsx scripts/check-recall-sample.ts FILE
import { readFileSync } from 'node:fs';

import {
  createRecallMatcher,
  readRecallFeed,
} from '@home-equipment/integration-cpsc';

const FEWEST_HITS = 0.96;
const MOST_FALSE_ALARMS = 0.03;
const CASES = new URL(
  '../packages/integration-cpsc/test/sample-cases.txt',
  import.meta.url,
);
const UNRELATED_BRAND = 'Quillfeather';

const file = process.argv[2];
if (!file) throw new Error('Name a JSON file of CPSC recalls.');
const saved = JSON.parse(readFileSync(file, 'utf8')) as { records?: unknown };
const { notices } = readRecallFeed(saved.records ?? saved);
const match = createRecallMatcher(notices);

const hits: boolean[] = [];
const falseAlarms: boolean[] = [];
for (const line of readFileSync(CASES, 'utf8').split('\n')) {
  if (!line || line.startsWith('#')) continue;
  const [number, brand = '', covered = '', others = ''] = line
    .split('|')
    .map(cell => cell.trim());
  const finds = (model: string): boolean =>
    match({ brand, model }).some(notice => notice.number === number);
  for (const model of covered.split(', ').filter(Boolean)) {
    hits.push(finds(model));
    if (!hits.at(-1)) console.log(`missed: ${number} ${brand} ${model}`);
    if (match({ brand: UNRELATED_BRAND, model }).length)
      throw new Error(`${model} matches under any brand.`);
  }
  for (const model of others.split(', ').filter(Boolean)) {
    falseAlarms.push(finds(model));
    if (falseAlarms.at(-1))
      console.log(`false alarm: ${number} ${brand} ${model}`);
  }
}

function share(name: string, results: boolean[]): number {
  const count = results.filter(Boolean).length;
  console.log(`${name}: ${count} of ${results.length}`);
  return count / results.length;
}

share(
  'recalls with a model to match',
  notices.map(notice => notice.models.length > 0),
);
const enoughHits = share('hits', hits) >= FEWEST_HITS;
const fewAlarms = share('false alarms', falseAlarms) <= MOST_FALSE_ALARMS;
process.exitCode = enoughHits && fewAlarms ? 0 : 1;
