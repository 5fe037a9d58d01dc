import type { ReaderPool } from '@home-equipment/label-reader';

/** Prints one line of JSON for each file; one that cannot be read stops no other. */
export async function printReadings(
  files: string[],
  read: (pool: ReaderPool, path: string) => Promise<object>,
): Promise<void> {
  const { createReaderPool } = await import('@home-equipment/label-reader');
  const pool = createReaderPool({ workers: 1 });
  await pool.warmUp();
  for (const file of files) {
    const start = performance.now();
    const result = await read(pool, file).then(
      reading => ({ ms: Math.round(performance.now() - start), ...reading }),
      (error: Error) => {
        process.exitCode = 1;
        return { error: error.message };
      },
    );
    console.log(JSON.stringify({ file, ...result }));
  }
  await pool.close();
}
