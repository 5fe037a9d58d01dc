// Prints the assistant's answers about the tests' sample home, for a text file with one question on each line.
// Each question starts a new chat, unless its line starts with "+".
import { readFileSync } from 'node:fs';

import { askAssistant } from '@home-equipment/data/api/assistant';

import { furnishHome } from './assistant-home';
import { startTestServer } from './harness';

const [file] = process.argv.slice(2);
if (!file)
  throw new Error(
    'Usage: tsx packages/server/test/assistant-answers.ts QUESTIONS.txt',
  );
const lines = readFileSync(file, 'utf8')
  .split(/\r?\n/)
  .filter(line => line.trim());

const server = await startTestServer();
try {
  const { owner, home } = await furnishHome(server);
  let user = owner;
  for (const [index, line] of lines.entries()) {
    if (!line.startsWith('+')) {
      user = await server.newUser();
      await owner.share(home, user, 'member');
    }
    const { answer } = await user.call(askAssistant, {
      body: { propertyId: home.id, text: line.replace(/^\+/, '') },
    });
    const buttons = [
      ...answer.suggestedParts.map(() => '[Buy]'),
      ...answer.suggestedRequests.map(() => '[Request]'),
    ];
    console.log(
      `${index + 1}. ${line}\n${`${answer.text} ${buttons.join(' ')}`.replace(/^/gm, '    ')}`,
    );
  }
} finally {
  await server.stop();
}
