import type { Command } from 'commander';

export function addRecallCommands(_program: Command): void {}
