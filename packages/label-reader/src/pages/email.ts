import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';

import { convert } from 'html-to-text';
import PDFDocument from 'pdfkit';
import PostalMime, { type Email } from 'postal-mime';

import { ReaderError } from '../pool/reader-error';

const FONT = createRequire(import.meta.url).resolve(
  'dejavu-fonts-ttf/ttf/DejaVuSans.ttf',
);
/** About thirty pages. The rest of a longer message is kept, but not read. */
const MAX_CHARACTERS = 100_000;
const MAX_HTML_CHARACTERS = 2_000_000;
const MAX_ATTACHMENTS = 30;
const CELL_GAP = '      ';

/** Shops lay their mail out in tables: a row stays a line, so that a label stays with its amount. */
function textOfHtml(html: string): string {
  return convert(html.slice(0, MAX_HTML_CHARACTERS), {
    wordwrap: false,
    limits: { maxDepth: 200 },
    formatters: {
      cell({ children }, walk, builder) {
        walk(children, builder);
        builder.addLiteral(CELL_GAP);
      },
    },
    selectors: [
      { selector: 'a', options: { ignoreHref: true } },
      { selector: 'img', format: 'skip' },
      {
        selector: 'tr',
        format: 'block',
        options: { leadingLineBreaks: 1, trailingLineBreaks: 1 },
      },
      { selector: 'td', format: 'cell' },
      { selector: 'th', format: 'cell' },
    ],
  });
}

function textOf({ from, subject, date, html, text, headers }: Email): string {
  // The sender's own day, which a time zone could shift.
  const sent = headers.find(({ key }) => key === 'date')?.value ?? date ?? '';
  const day = /\d\d? [a-z]{3} \d{4}/i.exec(sent)?.[0];
  return [
    `From: ${[from?.name, from?.address].filter(Boolean).join('\n')}`,
    day && `Sent: ${day}`,
    subject && `Subject: ${subject}`,
    ' ',
    html ? textOfHtml(html) : text,
  ]
    .filter(Boolean)
    .join('\n')
    .slice(0, MAX_CHARACTERS)
    .replaceAll('\r', '')
    .replaceAll('\t', CELL_GAP)
    .replace(/\n\s*\n/g, '\n\n')
    .replace(/\S{200}/g, '$& ');
}

function typeset(text: string): Promise<Buffer> {
  const pdf = new PDFDocument({ font: FONT, margin: 50 });
  pdf.fontSize(10).text(text, { lineGap: 3 }).end();
  return buffer(pdf);
}

/** A mail's text as a PDF, and its attachments but for the pictures that decorate it. Nothing in it is fetched or run. */
export async function unpackEmail(
  bytes: Buffer,
): Promise<{ message: Buffer; attachments: Buffer[] }> {
  const email = await PostalMime.parse(bytes).catch((cause: unknown) => {
    throw new ReaderError(
      'corrupt',
      'This e-mail is damaged, so it cannot be read. Save it again.',
      { cause },
    );
  });
  return {
    message: await typeset(textOf(email)),
    attachments: email.attachments
      .filter(({ related }) => !related)
      .slice(0, MAX_ATTACHMENTS)
      .map(({ content }) => Buffer.from(content as ArrayBuffer)),
  };
}
