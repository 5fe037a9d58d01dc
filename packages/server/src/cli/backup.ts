import { createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';

import type { Command } from 'commander';

import { DATA_OPTION, type DataOption } from './options';

async function backUpTo(file: string, { data }: DataOption): Promise<void> {
  const { backUp } = await import('@home-equipment/data/api/operator');
  const { asOperator } = await import('./operator-call');
  const draft = `${file}.partial`;
  try {
    await asOperator(data, async call => {
      const { body } = await call(backUp);
      await pipeline(
        body as AsyncIterable<Uint8Array>,
        createWriteStream(draft, { mode: 0o600, flush: true }),
      );
    });
    await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
  console.log(`Backed up to ${file}.`);
}

async function restoreFrom(file: string, { data }: DataOption): Promise<void> {
  const { startCommandServer } = await import('./operator-call');
  const { restoreBackup } = await import('../features/backup/restore');
  const { services, stop } = await startCommandServer(data);
  await restoreBackup(services, file).finally(stop);
  console.log(`Restored from ${file}.`);
}

export function addBackupCommands(program: Command): void {
  program
    .command('backup')
    .description('write the database and every file to one archive')
    .argument('<file>')
    .option(...DATA_OPTION)
    .action(backUpTo);
  program
    .command('restore')
    .description('load a backup into an empty installation')
    .argument('<file>')
    .option(...DATA_OPTION)
    .action(restoreFrom);
}
