import type { Command } from 'commander';

async function readPlates(files: string[]): Promise<void> {
  const { createReaderPool } = await import('@home-equipment/label-reader');
  const pool = createReaderPool({ workers: 1 });
  try {
    await pool.warmUp();
    for (const file of files) {
      const start = performance.now();
      try {
        const fields = await pool.run('readNameplate', { path: file });
        const ms = Math.round(performance.now() - start);
        console.log(JSON.stringify({ file, ms, fields }));
      } catch (error) {
        console.log(JSON.stringify({ file, error: (error as Error).message }));
        process.exitCode = 1;
      }
    }
  } finally {
    await pool.close();
  }
}

export function addReaderCommands(program: Command): void {
  program
    .command('read-plate')
    .description('Read nameplate photos, and print one line of JSON for each.')
    .argument('<file...>', 'JPEG, PNG, WebP or HEIC photos')
    .action(readPlates);
}
