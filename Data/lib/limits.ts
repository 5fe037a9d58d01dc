const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  photoBytes: 30 * MEGABYTE,
  photoPixels: 110_000_000,
  documentBytes: 100 * MEGABYTE,
  documentPages: 1500,
  csvRows: 500,
  syncEdits: 1000,
} as const;
