import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout as pause } from 'node:timers/promises';

import { askAssistant } from '@home-equipment/data/api/assistant';

import { makeManual } from '../../../../label-reader/test/make-manual';
import { QUESTIONS } from '../../../test/assistant-questions';
import { startTestServer } from '../../../test/harness';
import { isIndexed } from '../search/pages';

import { openModel } from './model';

let server, owner, home, furnace;
const ask = async (text, user = owner) =>
  (await user.call(askAssistant, { body: { propertyId: home.id, text } }))
    .answer;

beforeAll(async () => {
  server = await startTestServer();
  owner = await server.newUser({ plan: 'fleet' });
  home = await owner.newProperty();
  const partner = await owner.create('partner', { name: 'Northside Heating' });
  const unit = (brand, systemType, fields) =>
    owner.newAsset(home, { brand, systemType, ...fields });
  const add = (type, asset, fields) =>
    owner.create(type, { propertyId: home.id, assetId: asset.id, ...fields });
  furnace = await unit('Carrier', 'Furnace', {
    mfgDate: '2012-03',
    capacity: '80,000 BTU',
    warrantyEndDate: '2022-03-01',
    partnerId: partner.id,
  });
  const cooler = await unit('Trane', 'Air conditioner', {
    installDate: '2015-06-01',
    capacity: '3 tons',
  });
  const heater = await unit('Rheem', 'Water heater', {
    mfgDate: '2019-05',
    capacity: '50 gal',
    warrantyEndDate: '2099-01-01',
    place: 'Garage',
  });
  const fridge = await unit('Whirlpool', 'Refrigerator', {
    mfgDate: '2021-02',
    serial: 'K1234567',
  });
  await unit('LG', 'Washer', { installDate: '2022-08-01' });
  await add('part', furnace, {
    kind: 'filter',
    description: 'Air filter',
    partNumber: 'FILXXCAR0016',
    size: '16x25x4',
  });
  await add('part', furnace, {
    kind: 'wear',
    description: 'Igniter',
    partNumber: 'LH33ZG001',
  });
  await add('part', heater, {
    kind: 'wear',
    description: 'Anode rod',
    partNumber: 'SP11526C',
  });
  await add('part', fridge, {
    kind: 'filter',
    description: 'Water filter',
    partNumber: 'EDR1RXD1',
  });
  await add('lifecycleTask', furnace, {
    title: 'Replace the air filter',
    intervalDays: 90,
    lastDoneAt: '2012-04-01',
  });
  await add('lifecycleTask', heater, {
    title: 'Flush the tank',
    intervalDays: 365,
    lastDoneAt: '2013-01-01',
  });
  await add('serviceEntry', furnace, {
    date: '2024-01-10',
    description: 'Replaced igniter',
    costCents: 25_000,
  });
  const tuneUp = await add('serviceEntry', furnace, {
    date: '2025-10-01',
    description: 'Annual tune-up',
    costCents: 18_000,
  });
  await add('receipt', furnace, {
    vendor: 'Northside',
    date: '2025-10-01',
    totalCents: 18_000,
    serviceEntryId: tuneUp.id,
  });
  await add('serviceEntry', cooler, {
    date: '2024-07-01',
    description: 'Recharged refrigerant',
    costCents: 30_000,
  });

  const cabin = await owner.newProperty({ name: 'Cabin' });
  const boiler = await owner.newAsset(cabin, {
    brand: 'Elsewhere',
    systemType: 'Boiler',
    mfgDate: '1980',
  });
  await owner.create('serviceEntry', {
    propertyId: cabin.id,
    assetId: boiler.id,
    date: '2024-02-02',
    description: 'Elsewhere',
    costCents: 999,
  });
}, 120_000);
afterAll(() => server.stop());

test.each(QUESTIONS)(
  'answers "%s"',
  async (text, expected) => {
    const answer = await ask(text);
    expect(answer.text).toMatch(expected);
    expect(answer.text).not.toContain('Elsewhere');
  },
  30_000,
);

test('cites the asset, and suggests parts and requests', async () => {
  expect(await ask('Which filter does the furnace take?')).toMatchObject({
    citedAssetIds: [furnace.id],
    suggestedParts: [{ partNumber: 'FILXXCAR0016' }],
  });
  expect((await ask('Get a quote to replace it')).suggestedRequests).toEqual([
    {
      assetId: furnace.id,
      type: 'replacement',
      partnerName: 'Northside Heating',
    },
  ]);
});

test.each([
  ['When did I install the igniter?', /^[^\n]*Replaced igniter$/],
  ['When was the anode rod changed?', /^No service is logged/],
  ['How much does a furnace filter cost?', /^I don't know[^]*FILXXCAR0016/],
  ['Is it time to replace the air filter?', /overdue/],
  ['What is SP11526C?', /^Rheem.*Anode rod/],
])(
  'answers "%s" about the part, not its unit',
  async (text, expected) => {
    expect((await ask(text)).text).toMatch(expected);
  },
  30_000,
);

test('asked what is overdue, leaves out what is only due later', async () => {
  const user = await server.newUser({ plan: 'pro' });
  const flat = await user.newProperty();
  const shed = await user.newAsset(flat, { systemType: 'Shed' });
  const addTask = (title, lastDoneAt) =>
    user.create('lifecycleTask', {
      propertyId: flat.id,
      assetId: shed.id,
      title,
      intervalDays: 365,
      lastDoneAt,
    });
  const body = { propertyId: flat.id, text: 'whats overdue' };
  const answer = async () =>
    (await user.call(askAssistant, { body })).answer.text;

  await addTask('Oil the hinges', null);
  expect(await answer()).toMatch(/^Nothing is overdue[^]*Oil the hinges/);
  await addTask('Paint the door', '2012-04-01');
  expect(await answer()).toMatch(/^[^\n]*Paint the door is .* overdue[^\n]*$/);
});

test('knows nothing of another property', async () => {
  expect(await ask('How old is the boiler?')).toMatchObject({
    text: expect.stringContaining('no boiler on record'),
    citedAssetIds: [],
  });
  const stranger = await server.newUser({ plan: 'pro' });
  expect(
    (
      await stranger.send(askAssistant, {
        body: { propertyId: home.id, text: 'What is due?' },
      })
    ).status,
  ).toBe(404);
});

test('keeps a chat private, and stores a retry once', async () => {
  const member = await server.newUser();
  await owner.share(home, member, 'member');
  const body = {
    propertyId: home.id,
    text: 'What is due?',
    requestId: randomUUID(),
  };
  expect(await member.call(askAssistant, { body })).toEqual(
    await member.call(askAssistant, { body }),
  );
  expect(await member.list('chatMessage')).toHaveLength(2);
});

test('refuses once the trial has ended', async () => {
  const user = await server.newUser();
  const body = {
    propertyId: (await user.newProperty()).id,
    text: 'What is due?',
  };
  expect((await user.send(askAssistant, { body })).status).toBe(200);
  server.setDaysAhead(31);
  const refused = await user.send(askAssistant, { body });
  server.setDaysAhead(0);
  expect(refused).toMatchObject({
    status: 402,
    body: { reason: 'trial_ended' },
  });
});

test("takes a model's wording only if its numbers are among the facts", async () => {
  let content, received;
  const fake = createServer(async (request, response) => {
    received = await json(request);
    response.writeHead(content ? 200 : 500, {
      'content-type': 'application/json',
    });
    response.end(JSON.stringify({ choices: [{ message: { content } }] }));
  }).listen(0, '127.0.0.1');
  await once(fake, 'listening');
  const reword = await openModel({
    ASSISTANT_MODEL_URL: `http://127.0.0.1:${fake.address().port}/v1`,
    ASSISTANT_MODEL: 'local',
  });
  const question = {
    text: 'which igniter?',
    assets: [furnace],
    home: {
      today: '2026-01-01',
      list: async () => [],
      blueprintOf: async () => [],
    },
  };
  const plain = 'Igniter, LH33ZG001.';
  const wordings = [];
  for (content of ['Buy LH33ZG001.', 'Buy LH33ZG009.', 'Buy LH33ZG.', ''])
    wordings.push(await reword(question, plain));
  fake.close();
  expect(wordings).toEqual(['Buy LH33ZG001.', plain, plain, plain]);
  expect(received.messages[0].content).toContain('80,000 BTU');
}, 60_000);

test('quotes the page of a manual', async () => {
  const file = await makeManual([
    ['Welcome'],
    ['Code 45: the control circuit is locked out.'],
    ['To reset the furnace, switch it off for a minute.'],
  ]);
  const manual = await owner.newDocument(home, file, {
    assetId: furnace.id,
    kind: 'manual',
    title: 'Furnace manual',
  });
  while (!(await isIndexed(server.services.db, manual.fileKey)))
    await pause(100);
  expect((await ask('The furnace shows code 45')).citedPages).toEqual([
    { documentId: manual.id, title: 'Furnace manual', page: 2 },
  ]);
  expect((await ask('How do I reset the furnace?')).text).toMatch(
    /page 3.*switch it off/,
  );
}, 120_000);
