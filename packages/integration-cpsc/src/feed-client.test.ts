import { OUTAGE_RECORD, recallRecord, startFakeFeed } from '../test/fake-feed';

import { fetchRecallWindows, readRecallFeed, RecallFeedError } from './index';

let feed;
beforeEach(async () => {
  feed = await startFakeFeed([
    recallRecord({
      RecallNumber: '1',
      RecallDate: '2022-01-01T00:00:00',
      LastPublishDate: '2024-06-01T00:00:00',
    }),
    recallRecord({ RecallNumber: '2', RecallDate: '2023-01-02T00:00:00' }),
    recallRecord({ RecallNumber: '3', RecallDate: '2024-12-31T00:00:00' }),
  ]);
});
afterEach(() => feed.close());

async function fetchNumbers(query = {}) {
  const numbers = [];
  for await (const { notices } of fetchRecallWindows({
    feedUrl: feed.url,
    from: '2022-01-01',
    to: '2024-12-31',
    by: 'recalled',
    retryDelayMs: 0,
    ...query,
  })) {
    numbers.push(...notices.map(notice => notice.number));
  }
  return numbers;
}

test('reads a long range a year at a time, with both end days', async () => {
  expect(await fetchNumbers()).toEqual(['1', '2', '3']);
  expect(feed.requests).toHaveLength(3);
});

test('finds an old recall that was published again', async () => {
  expect(
    await fetchNumbers({
      by: 'published',
      from: '2024-05-30',
      to: '2024-06-02',
    }),
  ).toEqual(['1']);
});

test('narrows the window until the service answers, and misses nothing', async () => {
  feed.widestDays = 40;
  expect(await fetchNumbers()).toEqual(['1', '2', '3']);
});

test.each([
  ['outage', /failure of its own/],
  ['http-error', /HTTP 503/],
  ['html', /JSON/],
])(
  '%s is an error after four tries, not an empty list',
  async (failure, message) => {
    feed.failure = failure;
    await expect(fetchNumbers()).rejects.toThrow(message);
    expect(feed.requests).toHaveLength(4);
  },
);

test('gives up on a silent service', async () => {
  feed.failure = 'silence';
  await expect(fetchNumbers({ timeoutMs: 30 })).rejects.toThrow(/in time/);
});

test('stops when told to, without retrying', async () => {
  await expect(
    fetchNumbers({ signal: AbortSignal.abort() }),
  ).rejects.toMatchObject({ name: 'AbortError' });
  expect(feed.requests).toHaveLength(0);
});

describe('readRecallFeed', () => {
  test('keeps what is shown', () => {
    expect(readRecallFeed([recallRecord()]).notices).toMatchObject([
      {
        number: '99001',
        date: '2024-03-14',
        hazard: 'The burner can overheat.',
        remedy: 'Stop using the furnace and ask for a free repair.',
        url: 'https://recalls.example/99001',
        models: ['NW80A', 'NW96B'],
      },
    ]);
  });

  test.each(['javascript:alert(1)', 'file:///notice', 'see our site', null])(
    'drops the link %s',
    URL => {
      expect(readRecallFeed([recallRecord({ URL })]).notices[0].url).toBeNull();
    },
  );

  test('counts an odd record and keeps the rest', () => {
    const batch = readRecallFeed([
      recallRecord({ Description: null, Products: null }),
      recallRecord({ RecallDate: 'soon' }),
    ]);
    expect([batch.notices.length, batch.unreadable]).toEqual([1, 1]);
  });

  test.each([[{}], [[{ number: '1' }]], [[recallRecord(), OUTAGE_RECORD]]])(
    'refuses answer %#',
    answer => {
      expect(() => readRecallFeed(answer)).toThrow(RecallFeedError);
    },
  );
});
