import { readFile } from 'node:fs/promises';

import type { Command } from 'commander';

interface Options {
  from: string;
  brand: string;
  model: string;
}

async function readJson(file: string): Promise<unknown> {
  const { decodeText } = await import('@home-equipment/data/decode-text');
  const text = decodeText(await readFile(file));
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new Error(`${file} is not JSON. Save the feed with format=json.`, {
      cause,
    });
  }
}

export function addRecallCommands(program: Command): void {
  program
    .command('check-recalls')
    .description(
      'Print the recalls in a saved CPSC feed that may affect a model, as JSON.',
    )
    .requiredOption(
      '--from <file>',
      "the CPSC API's JSON array, saved to a file",
    )
    .requiredOption('--brand <brand>', 'the brand on the nameplate')
    .requiredOption('--model <model>', 'the model number on the nameplate')
    .action(async ({ from, ...unit }: Options) => {
      const { createRecallMatcher, readRecallFeed } =
        await import('@home-equipment/integration-cpsc');
      const { notices, unreadable } = readRecallFeed(await readJson(from));
      if (unreadable)
        console.error(
          `Records that could not be read, and were not checked: ${unreadable}.`,
        );
      const matches = createRecallMatcher(notices)(unit).map(
        ({ number, title, date, hazard, remedy, url }) => ({
          recallNumber: number,
          title,
          date,
          hazard,
          remedy,
          url,
        }),
      );
      console.log(JSON.stringify({ matches }));
    });
}
