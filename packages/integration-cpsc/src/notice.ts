import { z } from 'zod';

import { properNames } from './brand-names';
import { extractModels } from './extract-models';
import {
  outageRecordSchema,
  type RecallRecord,
  recallRecordSchema,
} from './record';
import { yearsIn } from './years';

/** A recall as plain JSON, with only what is shown and what matching needs. */
export interface RecallNotice {
  number: string;
  title: string;
  /** YYYY-MM-DD */
  date: string;
  hazard: string;
  remedy: string;
  /** Always http or https. */
  url: string | null;
  /** The notice's firms and proper names, among which its brands are. */
  names: string[];
  /** Patterns, in the notation of model-pattern.ts. */
  models: string[];
  /** The first and last years in which it says that the product was made or sold. */
  years?: [number, number];
}

export interface RecallBatch {
  notices: RecallNotice[];
  /** Records with no number or date, or of another shape. */
  unreadable: number;
}

/** The feed gave no usable answer. This never means "no recalls". */
export class RecallFeedError extends Error {
  override name = 'RecallFeedError';
}

const webAddress = z.url({ protocol: /^https?$/ });

const namesOf = (items: { Name: string }[]): string[] =>
  items.map(item => item.Name).filter(Boolean);

function toNotice(record: RecallRecord): RecallNotice {
  const products = namesOf(record.Products);
  const firms = namesOf([
    ...record.Manufacturers,
    ...record.Importers,
    ...record.Distributors,
  ]).map(firm => firm.replace(/,? of .*/, ''));
  const passages = [
    record.Description,
    ...record.Products.flatMap(product => [
      product.Description,
      product.Model && `Models ${product.Model}`,
    ]),
    ...products,
  ];
  return {
    number: record.RecallNumber,
    title: record.Title,
    date: record.RecallDate,
    hazard: namesOf(record.Hazards).join(' '),
    remedy: namesOf(record.Remedies).join(' '),
    url: webAddress.safeParse(record.URL).data ?? null,
    names: properNames(firms, [record.Title, ...passages]),
    models: extractModels(record.Title, passages),
    years: yearsIn(
      [record.Description, ...namesOf(record.Retailers)],
      record.RecallDate,
    ),
  };
}

/** Reads the API's array, as it came from the feed or from a saved file. */
export function readRecallFeed(answer: unknown): RecallBatch {
  if (!Array.isArray(answer)) {
    throw new RecallFeedError(
      'The recall feed is not a JSON array of recalls.',
    );
  }
  const notices: RecallNotice[] = [];
  for (const item of answer) {
    if (outageRecordSchema.safeParse(item).success) {
      throw new RecallFeedError(
        'The recall service reported a failure of its own instead of recalls.',
      );
    }
    const record = recallRecordSchema.safeParse(item);
    if (record.success) notices.push(toNotice(record.data));
  }
  const unreadable = answer.length - notices.length;
  // One odd record must not hide the rest, but a change of format must be noticed.
  if (unreadable > notices.length) {
    throw new RecallFeedError(
      `${unreadable} of the recall feed's ${answer.length} records have no readable RecallNumber and RecallDate, or are not in CPSC's format.`,
    );
  }
  return { notices, unreadable };
}
