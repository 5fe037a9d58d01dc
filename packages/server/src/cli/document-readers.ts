import type { Command } from 'commander';

export function addDocumentReaderCommands(_program: Command): void {}
