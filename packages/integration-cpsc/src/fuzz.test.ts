import fc from 'fast-check';

import {
  FUZZ_TIMEOUT,
  promptly,
  repetitionOf,
  runs,
  spellOut,
  textOf,
} from '../../../Data/test/fuzz';

import { createRecallMatcher, readRecallFeed, RecallFeedError } from './index';

const WORDS =
  'Model,models,Serial,UPC,series,through,to,-,and,beginning with,are not included,"X",Acme,Inc.,of,AB123,AB129,ABXX*,ESC,41005,99999,790.40253410,000000000001,999999999999,www.,2019,BTU'.split(
    ',',
  );

function checkNotice(text, model) {
  const record = {
    RecallNumber: '1',
    RecallDate: '2020-01-01',
    Title: 'Acme Recalls Heaters',
    Description: text,
    Manufacturers: [{ Name: text }],
  };
  const { notices } = readRecallFeed([record]);
  // A pattern with no letter or digit would match the brand's every model.
  expect(notices[0].models.filter(pattern => !/[A-Z\d]/.test(pattern))).toEqual(
    [],
  );
  const match = createRecallMatcher(notices);
  expect(match({ brand: 'Acme', model }).length).toBeLessThanOrEqual(1);
  expect(match({ brand: 'Quillfeather', model })).toEqual([]);
  expect(match({ brand: '', model })).toEqual([]);
}

test(
  'any notice can be read and matched',
  () => {
    fc.assert(
      fc.property(textOf(WORDS, 20), textOf(WORDS, 2), checkNotice),
      runs(400),
    );
  },
  FUZZ_TIMEOUT,
);

test(
  'a long notice does not hold up the rest',
  () => {
    fc.assert(
      fc.property(repetitionOf(WORDS, 100_000), text =>
        promptly(() => checkNotice(spellOut(text), 'AB123')),
      ),
      runs(15),
    );
  },
  FUZZ_TIMEOUT,
);

test(
  'any JSON is read, or refused as a fault of the feed',
  () => {
    const field = fc.jsonValue({ maxDepth: 2 });
    const record = fc.record(
      {
        RecallNumber: fc.oneof(field, fc.constant('1')),
        RecallDate: fc.oneof(field, fc.constant('2020-01-01')),
        Title: field,
        URL: field,
        Products: field,
      },
      { requiredKeys: ['RecallNumber', 'RecallDate'] },
    );
    fc.assert(
      fc.property(
        fc.oneof(field, fc.array(record, { maxLength: 2 })),
        answer => {
          try {
            readRecallFeed(answer);
          } catch (error) {
            expect(error).toBeInstanceOf(RecallFeedError);
          }
        },
      ),
      runs(300),
    );
  },
  FUZZ_TIMEOUT,
);
