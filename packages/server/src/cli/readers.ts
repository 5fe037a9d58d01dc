import type { Command } from 'commander';

export function addReaderCommands(_program: Command): void {}
