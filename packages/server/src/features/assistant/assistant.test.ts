import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout as pause } from 'node:timers/promises';

import { askAssistant } from '@home-equipment/data/api/assistant';

import { makeManual } from '../../../../label-reader/test/make-manual';
import { daysToToday, furnishHome } from '../../../test/assistant-home';
import { QUESTIONS } from '../../../test/assistant-questions';
import { startTestServer } from '../../../test/harness';
import { isIndexed } from '../search/pages';

import { openModel } from './model';

let server, owner, home, units, furnace;
const ask = async (text, user = owner) =>
  (await user.call(askAssistant, { body: { propertyId: home.id, text } }))
    .answer;

beforeAll(async () => {
  server = await startTestServer();
  ({ owner, home, units } = await furnishHome(server));
  ({ furnace } = units);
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
    suggestedParts: [{ size: '16x25x1' }],
  });
  expect((await ask('Get a quote to replace it')).suggestedRequests).toEqual([
    {
      assetId: furnace.id,
      type: 'replacement',
      partnerName: 'Northside Heating & Air',
    },
  ]);
});

test('asks the last question again of another unit', async () => {
  await ask('Is the fridge under warranty?');
  expect((await ask('what about the washer?')).text).toMatch(
    /^LG.*until Aug 1, 2027/,
  );
});

test('answers from the records as they are now', async () => {
  const freezer = await owner.newAsset(home, {
    systemType: 'Freezer',
    place: 'Shed',
  });
  expect((await ask('What is in the shed?')).citedAssetIds).toEqual([
    freezer.id,
  ]);
  const task = await owner.create('lifecycleTask', {
    propertyId: home.id,
    assetId: freezer.id,
    title: 'Defrost it',
    intervalDays: 30,
    lastDoneAt: '2020-01-01',
  });
  expect((await ask('What is overdue?')).text).toContain('Defrost it');
  await owner.remove('lifecycleTask', task.id);
  expect((await ask('What is overdue?')).text).not.toContain('Defrost it');
  await owner.update('asset', freezer.id, { retiredOn: '2027-01-01' });
  expect((await ask('What is in the shed?')).text).toMatch(/^I don't know/);
});

test("keeps others' receipts from an employee, after the owner has asked", async () => {
  const employee = await server.newUser();
  await owner.share(home, employee, 'employee');
  expect((await ask('Show me the receipts')).text).toContain('Amazon');
  expect((await ask('Show me the receipts', employee)).text).toMatch(
    /^No receipt/,
  );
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
  server.setDaysAhead(daysToToday() + 31);
  const refused = await user.send(askAssistant, { body });
  server.setDaysAhead(daysToToday());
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
      partsOf: async () => [],
    },
  };
  const plain = 'Igniter, LH33ZG001, fitted Jan 25.';
  const kept = ['Buy LH33ZG001.', 'It is 13 years old.'];
  const refused = [
    'Buy LH33ZG009.',
    'Buy LH33ZG.',
    'It is 25 years old.',
    'It is 7.',
    'It is five years old.',
    '',
  ];
  const wordings = [];
  for (content of [...kept, ...refused])
    wordings.push(await reword('which igniter?', question, plain));
  fake.close();
  expect(wordings).toEqual([...kept, ...refused.map(() => plain)]);
  // Reasoning models refuse `temperature` and `max_tokens`.
  expect(Object.keys(received)).toEqual(['model', 'messages']);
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
