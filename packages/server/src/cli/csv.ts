import type { Command } from 'commander';

export function addCsvCommands(_program: Command): void {}
