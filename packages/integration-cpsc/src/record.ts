import { z } from 'zod';

const text = z
  .string()
  .nullish()
  .transform(value => value?.trim() ?? '');
const listOf = <Item extends z.ZodType>(item: Item) =>
  z
    .array(item)
    .nullish()
    .transform(items => items ?? []);
const named = listOf(z.object({ Name: text }));

/** The fields that we use of one record in CPSC's answer. */
export const recallRecordSchema = z.object({
  RecallNumber: z.string().trim().min(1),
  RecallDate: z
    .string()
    .transform(value => value.slice(0, 10))
    .pipe(z.iso.date()),
  Title: text,
  Description: text,
  URL: text,
  Products: listOf(z.object({ Name: text, Description: text, Model: text })),
  Hazards: named,
  Remedies: named,
  Manufacturers: named,
  Importers: named,
  Distributors: named,
  Retailers: named,
});

export type RecallRecord = z.output<typeof recallRecordSchema>;

/** What the service sends, under HTTP 200, when its own database fails. */
export const outageRecordSchema = z.union([
  z.object({ RecallID: z.literal(0) }),
  z.object({ Title: z.string().startsWith('Error retrieving Recalls') }),
]);
