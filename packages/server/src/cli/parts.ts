import type { Command } from 'commander';

export function addPartsCommands(_program: Command): void {}
