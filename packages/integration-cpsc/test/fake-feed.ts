import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

/** A made-up record with every key of CPSC's answer. */
export function recallRecord(fields: Record<string, unknown> = {}) {
  const RecallDate = String(fields.RecallDate ?? '2024-03-14T00:00:00');
  return {
    RecallID: 90001,
    RecallNumber: '99001',
    RecallDate,
    LastPublishDate: RecallDate,
    Title: 'Northwind Recalls Furnaces Due to Fire Hazard',
    Description:
      'This recall involves Northwind gas furnaces with model numbers NW80A and NW96B.',
    URL: 'https://recalls.example/99001',
    ConsumerContact: null,
    SoldAtLabel: null,
    Products: [
      {
        Name: 'Furnaces',
        Description: '',
        Model: '',
        Type: '',
        CategoryID: '',
        NumberOfUnits: 'About 100',
      },
    ],
    Hazards: [
      { Name: 'The burner can overheat.', HazardType: '', HazardTypeID: '' },
    ],
    Remedies: [{ Name: 'Stop using the furnace and ask for a free repair.' }],
    RemedyOptions: [{ Option: 'Repair' }],
    Injuries: [],
    Manufacturers: [],
    Importers: [],
    Distributors: [],
    Retailers: [],
    ManufacturerCountries: [],
    ProductUPCs: [],
    Images: [],
    Inconjunctions: [],
    ...fields,
  };
}

export const OUTAGE_RECORD = {
  RecallID: 0,
  RecallNumber: null,
  Title: 'Error retrieving Recalls: the query failed.',
};

export interface FakeFeed {
  url: string;
  /** Change these at any time. */
  records: ReturnType<typeof recallRecord>[];
  failure: 'outage' | 'http-error' | 'html' | 'silence' | null;
  /** A wider date range gets the outage record. */
  widestDays: number;
  requests: URLSearchParams[];
  close(): Promise<void>;
}

/** CPSC's recall service on loopback. Like the real one, it ignores parameters that it does not know. */
export async function startFakeFeed(
  records: FakeFeed['records'] = [],
): Promise<FakeFeed> {
  const server = createServer((request, response) => {
    const query = new URL(request.url ?? '', feed.url).searchParams;
    feed.requests.push(query);
    if (feed.failure === 'silence') return;
    if (feed.failure === 'http-error') return response.writeHead(503).end();
    if (feed.failure === 'html') return response.end('<html>Back soon</html>');
    if (query.get('format') !== 'json') return response.end('<Recalls />');

    const field = query.has('LastPublishDateStart')
      ? 'LastPublishDate'
      : 'RecallDate';
    const from = query.get(`${field}Start`) ?? '0001-01-01';
    const to = query.get(`${field}End`) ?? '9999-12-31';
    const days = (Date.parse(to) - Date.parse(from)) / 86_400_000 + 1;
    const answer =
      feed.failure === 'outage' || days > feed.widestDays
        ? [OUTAGE_RECORD]
        : feed.records.filter(
            record => record[field] >= from && record[field].slice(0, 10) <= to,
          );
    response.setHeader('content-type', 'application/json');
    return response.end(JSON.stringify(answer));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const feed: FakeFeed = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/RestWebServices/Recall`,
    records,
    failure: null,
    widestDays: Infinity,
    requests: [],
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
  return feed;
}
