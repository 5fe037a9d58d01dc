import { z } from 'zod';

import { HOME_MODULES } from './modules';

/** A value read with less confidence than this is marked for review. */
export const REVIEW_BELOW = 0.6;

const share = z.number().min(0).max(1);

/** A part of a photo, as shares of the upright photo's width and height. */
const photoBox = z.object({ x: share, y: share, width: share, height: share });

function readField<Value extends z.ZodType>(value: Value) {
  return z.object({
    value: value.nullable(),
    confidence: z.number(),
    /** Other plausible readings, best first. */
    alternatives: z.array(value).optional(),
    /** Where the value is printed. */
    box: photoBox.optional(),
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

/** What a photo of a nameplate shows, besides its fields. */
export const platePhoto = z.object({
  /** Width over height, upright. */
  aspect: z.number(),
  /** The plate, for cropping. Null when there is none. */
  plate: photoBox.nullable(),
  /** Turning the photo clockwise by this many degrees makes its print read across. */
  turn: z.literal([0, 90, 180, 270]),
  /** Every line of print that was found. Small print is often left unread, and has no text. */
  lines: z.array(z.object({ box: photoBox, text: z.string().optional() })),
  /** Why the model or serial is in doubt, where a better photo would help. */
  problem: z.enum(['small', 'blurred']).optional(),
});

/** How to show a photo so that its plate fills the picture. */
export const plateFrame = platePhoto
  .pick({ plate: true, turn: true })
  .extend({ aspect: z.number().positive() });

/** A place on a photo to read one field from. A tap is a box with no width or height. */
export const plateSpot = z.object({
  field: nameplateReading.keyof().exclude(['module']),
  box: photoBox,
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
export type PhotoBox = z.infer<typeof photoBox>;
export type PlatePhoto = z.infer<typeof platePhoto>;
export type PlateFrame = z.infer<typeof plateFrame>;
export type PlateSpot = z.infer<typeof plateSpot>;
export type ReceiptReading = z.infer<typeof receiptReading>;
export type PartLabelReading = z.infer<typeof partLabelReading>;

export function needsReview(field: ReadField<unknown>): boolean {
  return field.confidence < REVIEW_BELOW;
}
