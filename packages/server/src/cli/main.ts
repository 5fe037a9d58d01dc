import { Command } from 'commander';

import { addBackupCommands } from './backup';
import { addCatalogCommands } from './catalog';
import { addCsvCommands } from './csv';
import { addDocumentReaderCommands } from './document-readers';
import { addPartsCommands } from './parts';
import { addReaderCommands } from './readers';
import { addRecallCommands } from './recalls';
import { addServerCommands } from './serve';

// Each command imports its own code when it runs, so that a quick one never loads the server.
const program = new Command('home-equipment').description(
  'The Home Equipment Tracker server and its tools.',
);
addServerCommands(program);
addBackupCommands(program);
addReaderCommands(program);
addDocumentReaderCommands(program);
addCatalogCommands(program);
addPartsCommands(program);
addRecallCommands(program);
addCsvCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
