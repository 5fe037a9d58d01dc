import { groupBy } from 'es-toolkit';

import { plainCode } from '@home-equipment/data/words';

import { findBrand, findEquipmentType, partTemplate } from '..';
import { PART_FACTS } from '../facts/fits';

import { findFits } from '.';
import { wordsOf } from './catalog-parts';
import { makerKey } from './makers';
import { patternsOf } from './patterns';

const nameOf = part => `${part.maker} ${part.partNumber}`;
const failing = isSound => PART_FACTS.filter(p => !isSound(p)).map(nameOf);
const fitsOf = part => part.fits ?? [];
const brandsOf = list => list?.split(', ') ?? [];

/** For each pattern, a unit that it covers. */
const units = PART_FACTS.flatMap(part =>
  patternsOf(part).flatMap(({ text, fact }) =>
    wordsOf(part.type).flatMap(type =>
      [brandsOf(fact.brands)[0] ?? part.maker, ...brandsOf(part.soldFor)].map(
        brand => ({
          brand,
          model: text.replace(/\[(.).*?\]/g, '$1').replace(/[*?]/g, '0'),
          type,
          slot: part.slot,
        }),
      ),
    ),
  ),
);
const slotFits = unit => findFits(unit).filter(fit => fit.slot === unit.slot);
const described = unit =>
  `${Object.values(unit).join(' ')}: ${slotFits(unit).map(nameOf).join(', ')}`;

test('parts name known brands, and a slot of each of their types', () => {
  expect(
    failing(part =>
      [
        part.maker,
        ...brandsOf(part.soldFor),
        ...fitsOf(part).flatMap(fit => brandsOf(fit.brands)),
      ].every(name => findBrand(name)?.name === name),
    ),
  ).toEqual([]);
  expect(
    failing(part =>
      wordsOf(part.type).every(
        type =>
          findEquipmentType(type)?.id === type &&
          partTemplate(type).some(({ slot }) => slot === part.slot),
      ),
    ),
  ).toEqual([]);
});

test('every row has a source, and every fit is of one kind', () => {
  expect(
    failing(part =>
      [part, ...fitsOf(part)].every(({ source = part.source }) =>
        /^https?:\/\/\S+$/.test(source),
      ),
    ),
  ).toEqual([]);
  expect(
    failing(part =>
      fitsOf(part).every(
        ({ models, series, range }) =>
          [models, series, range].filter(Boolean).length === 1 &&
          wordsOf(models).every(model => /^[A-Z\d][^*?[]*$/.test(model)) &&
          /^[A-Z\d*?[\]./ -]*$/.test(series ?? range ?? ''),
      ),
    ),
  ).toEqual([]);
});

test('a number belongs to one part of its maker', () => {
  const uses = PART_FACTS.flatMap(part =>
    [
      ...new Set([part.partNumber, ...wordsOf(part.replaces)].map(plainCode)),
    ].map(number => ({ part, key: `${makerKey(part.maker)} ${number}` })),
  );
  expect(
    Object.entries(groupBy(uses, use => use.key))
      .filter(([, same]) => same.length > 1)
      .map(([key, same]) => `${key}: ${same.map(use => use.part.partNumber)}`),
  ).toEqual([]);
});

test('a choice is of at most six, each told from the others', () => {
  const isClear = unit => {
    const fits = slotFits(unit);
    const tells = fits.map(fit => fit.detail ?? fit.size);
    return (
      fits.filter(fit => fit.fit === 'range' || fit.isTied).length <= 6 &&
      (fits.length === 1 ||
        (tells.every(Boolean) &&
          new Set(fits.map(fit => `${fit.detail} ${fit.size}`)).size ===
            fits.length))
    );
  };
  expect([...new Set(units.filter(u => !isClear(u)).map(described))]).toEqual(
    [],
  );
});

test('no series contradicts what a source lists for one of its models', () => {
  const contradictions = PART_FACTS.flatMap(part => {
    const rivals = PART_FACTS.filter(
      other =>
        other.slot === part.slot &&
        other.type === part.type &&
        makerKey(other.maker) === makerKey(part.maker),
    )
      .flatMap(patternsOf)
      .filter(({ kind }) => kind === 'series');
    return fitsOf(part)
      .flatMap(fit => (fit.unconfirmed ? [] : wordsOf(fit.models)))
      .flatMap(model => {
        const covering = rivals.filter(({ matcher }) =>
          matcher.test(plainCode(model)),
        );
        if (covering.length === 0) return [];
        const most = Math.max(...covering.map(({ fixed }) => fixed));
        const best = covering.filter(({ fixed }) => fixed === most);
        const listed = slotFits({ ...part, brand: part.maker, model })
          .filter(({ fit }) => fit === 'exact')
          .map(({ partNumber }) => partNumber);
        return best.some(one =>
          [part.partNumber, ...listed].includes(one.part.partNumber),
        )
          ? []
          : `${model} takes ${part.partNumber}, but ${best[0].text} says ${best[0].part.partNumber}`;
      });
  });
  expect(contradictions).toEqual([]);
});
