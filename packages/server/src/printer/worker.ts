// The printer's process: it draws a script's steps as a PDF.
import { closeSync, createReadStream, openSync, writeFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

import PdfDocument from 'pdfkit';

import { serveTasks } from '@home-equipment/label-reader';

import { drawingOn, PAGE } from './draw';
import type { PrintJob, Step } from './report';

async function print({ title, scriptPath, outPath }: PrintJob): Promise<void> {
  const pdf = new PdfDocument({
    ...PAGE,
    autoFirstPage: false,
    info: { Title: title },
  });
  const bytes = pdf as unknown as Readable;
  const out = openSync(outPath, 'w');
  // The library never waits for its reader, so each step's bytes are written before the next.
  function drain(): void {
    for (let chunk; (chunk = bytes.read());) writeFileSync(out, chunk);
  }
  try {
    const drawing = drawingOn(pdf);
    for await (const line of createInterface(createReadStream(scriptPath))) {
      const [name, ...values] = JSON.parse(line) as Step;
      (drawing[name] as (...given: unknown[]) => void)(...values);
      drain();
    }
    drawing.finish();
    pdf.end();
    for await (const chunk of bytes) writeFileSync(out, chunk);
  } finally {
    closeSync(out);
  }
}

serveTasks({ print });
