const MIME_BY_EXTENSION: Partial<Record<string, string>> = {
  csv: 'text/csv',
  heic: 'image/heic',
  heif: 'image/heif',
  jpeg: 'image/jpeg',
  jpg: 'image/jpeg',
  pdf: 'application/pdf',
  png: 'image/png',
  txt: 'text/plain',
  webp: 'image/webp',
  zip: 'application/zip',
};

/** The reported type, or else the one that the name's extension stands for. */
export function mimeOf(name: string, reported?: string | null): string {
  // The iOS photo picker's spelling, which is not a registered type.
  if (reported === 'image/jpg') return 'image/jpeg';
  const extension = name.slice(name.lastIndexOf('.') + 1).toLowerCase();
  return (
    reported || (MIME_BY_EXTENSION[extension] ?? 'application/octet-stream')
  );
}
