import { z } from 'zod';

import { HOME_MODULES } from './modules';

/** A value read with less confidence than this is marked for review. */
export const REVIEW_BELOW = 0.6;

function readField<Value extends z.ZodType>(value: Value) {
  return z.object({
    value: value.nullable(),
    confidence: z.number(),
    /** Other plausible readings, best first. */
    alternatives: z.array(value).optional(),
    /** Where the value is printed, as shares of the upright photo's width and height. */
    box: z
      .object({
        x: z.number(),
        y: z.number(),
        width: z.number(),
        height: z.number(),
      })
      .optional(),
    /** That part of the photo, straightened, as a JPEG data URI. */
    strip: z.string().optional(),
  });
}

const textField = readField(z.string());

export const nameplateReading = z.object({
  brand: textField,
  model: textField,
  serial: textField,
  /** YYYY, YYYY-MM or YYYY-MM-DD. Where a serial's code repeats, the value is null and the candidates are the alternatives. */
  mfgDate: textField.extend({
    source: z.enum(['printed', 'serial']).optional(),
  }),
  capacity: textField,
  /** The name of one of the catalogue's equipment types. */
  systemType: textField,
  module: readField(z.enum(HOME_MODULES)),
});

export const receiptReading = z.object({
  vendor: textField,
  date: textField,
  /** Whole cents; negative for a refund. */
  total: readField(z.number().int()),
});

export const partLabelReading = z.object({
  partNumber: textField,
  maker: textField,
  size: textField,
  merv: textField,
  barcode: textField,
});

export type ReadField<Value = string> = z.infer<
  ReturnType<typeof readField<z.ZodType<Value>>>
>;
export type NameplateReading = z.infer<typeof nameplateReading>;
export type ReceiptReading = z.infer<typeof receiptReading>;
export type PartLabelReading = z.infer<typeof partLabelReading>;

export function needsReview(field: ReadField<unknown>): boolean {
  return field.confidence < REVIEW_BELOW;
}
