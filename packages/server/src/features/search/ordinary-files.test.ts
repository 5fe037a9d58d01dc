import { linkFiles } from '@home-equipment/data/api/files';
import { searchDocuments } from '@home-equipment/data/api/search';

import {
  makeDocx,
  makeEmail,
} from '../../../../label-reader/test/awkward-files';
import { makeManual } from '../../../../label-reader/test/make-manual';
import { startTestServer } from '../../../test/harness';

import { unindexedFiles } from './backlog';

const SLOW = 120_000;

let server, owner, home;
beforeAll(async () => {
  server = await startTestServer();
  owner = await server.newUser({ plan: 'pro' });
  home = await owner.newProperty();
}, SLOW);
afterAll(() => server.stop(), SLOW);

test(
  "an e-mail's attachment is searched, and an Office file is only downloaded",
  async () => {
    const warranty = await owner.newDocument(home, makeDocx());
    const email = await owner.newDocument(
      home,
      makeEmail('<p>Thank you</p>', await makeManual([['Inducer gasket']])),
    );
    while ((await unindexedFiles(server.services.db)).length)
      await new Promise(wake => setTimeout(wake, 100));
    const { matches } = await owner.call(searchDocuments, {
      query: { query: 'inducer', propertyId: home.id },
    });
    expect(matches).toMatchObject([{ documentId: email.id, page: 2 }]);

    const linksTo = async variant => {
      const body = { documentIds: [warranty.id, email.id], variant };
      return (await owner.call(linkFiles, { body })).links;
    };
    expect(Object.keys(await linksTo('thumbnail'))).toEqual([email.id]);
    const download = await fetch(
      server.url + (await linksTo('original'))[warranty.id],
    );
    expect(download.headers.get('content-disposition')).toMatch(
      /^attachment.*\.docx$/,
    );
    expect(download.headers.get('content-security-policy')).toMatch(/sandbox/);
  },
  SLOW,
);
