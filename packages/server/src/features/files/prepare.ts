import { Refusal } from '@home-equipment/data/refusal';
import { ReaderError, type TaskOutput } from '@home-equipment/label-reader';

import type { Services } from '../../services';

function onPage(page: number, error: unknown): unknown {
  return error instanceof ReaderError
    ? new ReaderError(error.code, `Page ${page}: ${error.message}`)
    : error;
}

/** Makes the one file to keep. Each of several photos takes a turn and a time limit of its own. */
export async function prepare(
  { reader }: Services,
  account: string,
  received: string[],
  outPath: string,
): Promise<TaskOutput<'prepareUpload'>> {
  try {
    const paths: string[] = [];
    for (const [index, path] of received.entries()) {
      const page = { path, outPath: `${path}.page` };
      paths.push(
        received.length > 1
          ? await reader.run('preparePage', page, { account }).catch(error => {
              throw onPage(index + 1, error);
            })
          : path,
      );
    }
    return await reader.run('prepareUpload', { paths, outPath }, { account });
  } catch (error) {
    if (!(error instanceof ReaderError) || error.code !== 'timeout')
      throw error;
    // A device sends a file again after any 5xx, and this one would take as long again.
    throw new Refusal(
      422,
      'timeout',
      'This file took too long to prepare. Send a smaller copy of it.',
    );
  }
}
