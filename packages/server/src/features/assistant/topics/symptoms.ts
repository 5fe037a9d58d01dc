import { uniqBy } from 'es-toolkit';

import {
  findFirstChecks,
  type FirstChecks,
  type Symptom,
} from '@home-equipment/equipment-catalog/first-checks';

import { typeOf } from '../language/names';
import { about, type Finding, type Question } from '../reply';

import { recallsOf, warranty } from './cover';
import { partsInSlots } from './parts';
import { offerIfLinked } from './people';

/** The answer names the symptom, so that a misreading shows. */
const HEADINGS: Record<Symptom, string> = {
  broken: 'it is not working',
  noStart: 'it will not start',
  noHeat: 'it is not heating',
  noCool: 'it is not cooling',
  noFlame: 'it will not light',
  leak: 'it leaks water',
  noise: 'it is noisy or shakes',
  smell: 'something smells or looks off',
  noDrain: 'it will not drain',
  noSpin: 'it will not turn',
  noFill: 'it gets no water',
  noIce: 'it makes no ice',
  notClean: 'things come out dirty',
  notDry: 'things come out wet',
  frozen: 'it ices up',
  cutsOut: 'it keeps stopping',
  runsOn: 'it will not stop',
  chirp: 'it chirps',
  door: 'its door will not open or close',
  hardWater: 'the water is hard',
  trips: 'it trips a breaker',
};

const MOST_TYPES = 2;

function describeChecks(
  symptom: Symptom,
  { steps, whenToCall, source }: FirstChecks,
): string[] {
  return [
    `If ${HEADINGS[symptom]}: ${steps}`,
    `Call someone ${whenToCall}. Source: ${source.title}.`,
  ];
}

/** `symptoms` are the likely readings, best first. A unit takes the first that its type has checks for. */
export async function firstChecks(
  question: Question,
  symptoms: Symptom[],
): Promise<Finding[]> {
  const { assets, namesAssets, missing, home } = question;
  const checksFor = (
    typeId?: string,
  ): { symptom: Symptom; checks: FirstChecks } | undefined =>
    symptoms.flatMap(symptom => {
      const checks = findFirstChecks(typeId, symptom);
      return checks ? { symptom, checks } : [];
    })[0];

  const units = uniqBy(
    namesAssets ? assets : [],
    asset => asset.typeKey,
  ).flatMap(asset => {
    const found = checksFor(typeOf(asset)?.id);
    return found ? { asset, ...found } : [];
  });
  const fitting = units.filter(({ symptom }) => symptom === symptoms[0]);
  const shown = fitting.length ? fitting : units;
  if (!namesAssets || shown.length > MOST_TYPES) {
    const found = checksFor(missing?.typeId);
    const lines = found ? describeChecks(found.symptom, found.checks) : [];
    if (missing)
      return lines.length
        ? [
            `No ${missing.said} is on record here, so this is general advice.`,
            ...lines,
          ].map(text => ({ text }))
        : [];
    return [
      ...lines,
      'Which unit is it? Name it, and I will give its first checks.',
    ].map(text => ({ text }));
  }

  const findings: Finding[] = [];
  for (const { asset, symptom, checks } of shown) {
    const one = { ...question, assets: [asset] };
    findings.push(
      ...describeChecks(symptom, checks).map(text => about(asset, text)),
      ...(await partsInSlots(question, asset, checks.slots)),
      ...(await recallsOf(one)),
      ...((asset.warrantyEndDate ?? '') >= home.today
        ? await warranty(one)
        : []),
      ...offerIfLinked(home, asset, 'service'),
    );
  }
  return findings;
}
