// Follows the route table, so a new route is fuzzed by itself. For a long run: FUZZ_ROUNDS=100 FUZZ_SEED=2.
import { inspect } from 'node:util';

import fc from 'fast-check';
import sharp from 'sharp';

import { deleteAccount } from '@home-equipment/data/api/privacy';
import { sync } from '@home-equipment/data/api/sync';
import { refusalBody } from '@home-equipment/data/refusal';

import { makeManual } from '../../../label-reader/test/make-manual';
import { openSession } from '../../src/features/auth/sessions';
import { readOperatorKey } from '../../src/features/operator/key';
import { startTestServer } from '../harness';
import { startMailbox } from '../mailbox';

import { inUrl, malformedRequests, nearValidRequests } from './requests';
import { furnishWorld } from './world';

const ROUNDS = Number(process.env.FUZZ_ROUNDS ?? 1);
const SEED = Number(process.env.FUZZ_SEED ?? 1);
const HANG_MS = 60_000;
// Odd values are stored first, so that reports, exports and deletions meet them.
const METHOD_ORDER = ['PUT', 'PATCH', 'POST', 'GET', 'DELETE'];

let server, mailbox, files;
beforeAll(async () => {
  mailbox = await startMailbox();
  server = await startTestServer(mailbox.env);
  const photo = sharp({
    create: { width: 64, height: 64, channels: 3, background: 'grey' },
  });
  files = [await photo.jpeg().toBuffer(), await makeManual([['Code 33']])];
});
afterAll(async () => {
  await server.stop();
  await mailbox.close();
});

async function send({ method, path }, { params, query, type, body }, token) {
  const route = path.replace(/:(\w+)/g, (_, name) => inUrl(params[name]));
  const response = await fetch(`${server.url}${route}?${query}`, {
    method,
    headers: {
      authorization: `Bearer ${token}`,
      ...(type && { 'content-type': type }),
    },
    body,
    signal: AbortSignal.timeout(HANG_MS),
  });
  return { status: response.status, text: await response.text() };
}

function isSound({ status, text }) {
  if (status === 200) return true;
  const { reason } = refusalBody.parse(JSON.parse(text));
  return status < 500 || reason.endsWith('not_set_up');
}

/** Gives the endpoints that accepted a request, and a line for each request that went wrong. */
async function fuzzRound(seed) {
  const world = await furnishWorld(server, files);
  const { secret } = await readOperatorKey(server.dataFolder);
  const [accepted, faults] = [new Set(), []];
  const endpoints = [...server.endpoints].sort(
    (a, b) => METHOD_ORDER.indexOf(a.method) - METHOD_ORDER.indexOf(b.method),
  );
  // A property's deletion comes last, as it takes everything else with it.
  const deletions = endpoints.filter(({ method }) => method === 'DELETE');
  endpoints.splice(-deletions.length, Infinity, ...deletions.reverse());

  for (const [index, endpoint] of endpoints.entries()) {
    const sample = (requests, numRuns) =>
      fc.sample(requests(endpoint, world), {
        seed: seed * 1000 + index,
        numRuns,
        unbiased: true,
      });
    const share = endpoint === sync || endpoint.takesFiles ? 5 : 1;
    const requests = [
      ...sample(nearValidRequests, 6 * share),
      ...sample(malformedRequests, 2 * share),
    ];
    const [owner, employee] = [world.owner, world.employee];
    for (const [turn, request] of requests.entries()) {
      const user = turn % 5 === 4 ? employee : owner;
      const token = endpoint.path.includes('/operator/') ? secret : user.token;
      try {
        const answer = await send(endpoint, request, token);
        if (!isSound(answer)) throw new Error(answer.text);
        if (answer.status === 200) accepted.add(endpoint);
        if (answer.status === 401)
          user.token = (await openSession(server.services, user.id)).token;
      } catch (error) {
        const body = request.body?.toString().slice(0, 1000);
        faults.push(
          `Seed ${seed}, ${endpoint.method} ${endpoint.path}: ${error.message} ${inspect({ ...request, body })}`,
        );
      }
    }
  }
  await world.owner.call(deleteAccount, { body: { email: world.owner.email } });
  return { accepted, faults };
}

test(
  'no request crashes the server, hangs it or gets a 500',
  async () => {
    const [reached, faults] = [new Set(), []];
    for (let round = 0; round < ROUNDS; round++) {
      // Rate limits lapse between rounds.
      server.setDaysAhead(round);
      const outcome = await fuzzRound(SEED + round);
      for (const endpoint of outcome.accepted) reached.add(endpoint);
      faults.push(...outcome.faults);
    }
    expect(faults).toEqual([]);
    // Requests that all fail validation would prove little. Some routes need a real code, purchase or nameplate.
    expect(reached.size / server.endpoints.length).toBeGreaterThan(0.7);
  },
  ROUNDS * 300_000,
);
