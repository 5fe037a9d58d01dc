import { z } from 'zod';

// PostgreSQL can store neither a null character nor half of a surrogate pair.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000\ud800-\udfff]/u;
const MAX_CENTS = 100_000_000_00;
const YEAR_MESSAGE = 'Enter a year from 1800 to 2199';

const hasSaneYear = (date: string): boolean => date >= '1800' && date < '2200';

export const id = z.uuid().toLowerCase();
export const instant = z.iso.datetime({ offset: true });
export const calendarDate = z.iso
  .date('Enter a real date')
  .refine(hasSaneYear, YEAR_MESSAGE);
export const partialDate = z
  .string()
  .refine(
    date =>
      /^\d{4}(-(0[1-9]|1[0-2]))?$/.test(date) || z.regexes.date.test(date),
    'Enter a year, a month or a day, such as 2019, 2019-06 or 2019-06-21',
  )
  .refine(hasSaneYear, YEAR_MESSAGE);
export const cents = z
  .number('Enter an amount')
  .int('Amounts are whole cents')
  .min(-MAX_CENTS, 'That amount is too large')
  .max(MAX_CENTS, 'That amount is too large');
export const emailAddress = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email('Enter an e-mail address'));
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

export function text(maxLength = 200): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine(value => !UNSTORABLE.test(value), 'Remove the invalid character');
}

export function requiredText(message: string, maxLength?: number): z.ZodString {
  return text(maxLength).min(1, message);
}

/** A value that may be left out, and is then null. */
export function orNull<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}
