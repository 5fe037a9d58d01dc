import { createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import type { Command } from 'commander';

import { describeFault } from '../faults';
import { flushFolder } from '../flush';

import { DATA_OPTION, type DataOption } from './options';

/** The rest is worth having, but a scheduled backup must not pass as whole. */
function reportLost(keys: Set<string>): void {
  if (!keys.size) return;
  console.error(
    `These files were missing or damaged in the file store when the backup was made:\n${[...keys].join('\n')}`,
  );
  process.exitCode = 1;
}

async function* received({ body }: Response): AsyncIterable<Uint8Array> {
  try {
    yield* body as AsyncIterable<Uint8Array>;
  } catch {
    throw new Error('The server broke off; its console says why.');
  }
}

async function backUpTo(file: string, { data }: DataOption): Promise<void> {
  const { backUp } = await import('@home-equipment/data/api/operator');
  const { checkArchive } = await import('../features/backup/archive');
  const { asOperator } = await import('./operator-call');
  const draft = `${file}.partial`;
  try {
    await asOperator(data, async call =>
      pipeline(
        received(await call(backUp)),
        createWriteStream(draft, { mode: 0o600, flush: true }),
      ),
    );
    const { lostFiles } = await checkArchive(draft);
    await rename(draft, file);
    await flushFolder(path.dirname(file));
    console.log(`Backed up to ${file}.`);
    reportLost(lostFiles);
  } catch (error) {
    throw new Error(`No backup was made. ${describeFault(error)}`);
  } finally {
    await rm(draft, { force: true });
  }
}

async function restoreFrom(file: string, { data }: DataOption): Promise<void> {
  const { openBackup, restoreBackup } =
    await import('../features/backup/restore');
  const { startCommandServer } = await import('./operator-call');
  try {
    const backup = await openBackup(file);
    const { services, stop } = await startCommandServer(data, {
      isRestoring: true,
    });
    await restoreBackup(services, backup).finally(stop);
    console.log(`Restored from ${file}.`);
    reportLost(backup.lostFiles);
  } catch (error) {
    throw new Error(`Nothing was restored. ${describeFault(error)}`);
  }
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
