// PDFs are drawn in processes of their own. The server only writes down what to draw, a little at a time.
import { appendFile, open } from 'node:fs/promises';
import path from 'node:path';

import { Refusal } from '@home-equipment/data/refusal';
import {
  type Caller,
  openLane,
  ReaderError,
  type TaskFailure,
} from '@home-equipment/label-reader';

import { type DataFolder, requireRoom } from '../data-folder';
import { pacer } from '../give-way';
import type { Download } from '../http/downloads';
import { builtFile } from '../paths';

import type { Column, Drawing, PrintJob, Step } from './report';

/** Numbered letter pages, written from top to bottom. */
export interface Report extends Omit<Drawing, 'header' | 'row'> {
  /** Its header repeats on each page. */
  table(columns: Column[], rows: string[][]): Promise<void>;
  /** Await it in a long loop. It lets other requests through, and throws once the client has left. */
  pause(): Promise<void>;
  /** A path for an image's file, which lasts as long as the report needs it. */
  newPath(): string;
  caller: Caller;
}

export interface Printer {
  /** The file is whole before any of it is sent, so a failure is answered as one. */
  print(
    title: string,
    caller: Caller,
    fill: (report: Report) => Promise<void>,
  ): Promise<Download>;
  close(): Promise<void>;
}

const PROCESSES = 3;
const TIMEOUT_MS = 20 * 60_000;
const STEPS_PER_WRITE = 2000;

async function writeScript(
  scriptPath: string,
  caller: Caller,
  fill: (report: Report) => Promise<void>,
): Promise<void> {
  const pace = pacer(caller.signal);
  const lines: string[] = [];
  let images = 0;
  // JSON leaves some line ends as they are, and writes a missing value in a list as null.
  const add = (...step: Step): void =>
    void lines.push(
      `${JSON.stringify(step).replace(/[\u2028\u2029]/g, '\\n')}\n`,
    );
  const flush = (): Promise<void> =>
    appendFile(scriptPath, lines.splice(0).join(''));
  async function pause(): Promise<void> {
    if (lines.length >= STEPS_PER_WRITE) await flush();
    await pace();
  }
  await fill({
    caller,
    pause,
    newPath: () => `${scriptPath}-image-${++images}`,
    title: (...values) => add('title', ...values),
    heading: text => add('heading', text),
    note: text => add('note', text),
    fields: pairs => add('fields', pairs),
    image: (...values) => add('image', ...values),
    newSection: height => add('newSection', height),
    async table(columns, rows) {
      add('header', columns);
      for (const cells of rows) {
        add('row', cells);
        await pause();
      }
    },
  });
  await flush();
}

export function openPrinter(
  folder: DataFolder,
  onFailure: (failure: TaskFailure) => void,
): Printer {
  const lane = openLane({
    name: 'printer',
    workerFile: builtFile('printer.mjs'),
    workers: PROCESSES,
    threads: 1,
    queueLimit: Infinity,
    timeoutMs: TIMEOUT_MS,
    stopsAbandoned: true,
    onFailure,
  });
  return {
    close: lane.close,
    print: (title, caller, fill) =>
      folder.withScratch(async scratch => {
        requireRoom(scratch);
        const job: PrintJob = {
          title,
          scriptPath: path.join(scratch, 'script'),
          outPath: path.join(scratch, 'report.pdf'),
        };
        await writeScript(job.scriptPath, caller, fill);
        await lane.run('print', job, caller).catch((error: unknown) => {
          if (!(error instanceof ReaderError)) throw error;
          requireRoom(scratch);
          throw new Refusal(
            503,
            'report_failed',
            'The report could not be made. Try again.',
          );
        });
        // An open file outlives its folder.
        const file = await open(job.outPath);
        const { size } = await file.stat();
        return {
          name: `${title}.pdf`,
          mime: 'application/pdf',
          body: file.createReadStream(),
          size,
        };
      }),
  };
}
