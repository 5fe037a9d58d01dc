export const PDF_MIME = 'application/pdf';
export const EMAIL_MIME = 'message/rfc822';

/** By extension; of two for one type, the first is the usual one. */
const PICTURES = {
  jpg: 'image/jpeg',
  jpeg: 'image/jpeg',
  png: 'image/png',
  webp: 'image/webp',
  gif: 'image/gif',
  heic: 'image/heic',
  heif: 'image/heif',
  avif: 'image/avif',
  tif: 'image/tiff',
  tiff: 'image/tiff',
};

const OFFICE = 'application/vnd.openxmlformats-officedocument';

/** Kept as they are and never opened, only downloaded or shared. */
export const SHARED_ONLY_TYPES: Partial<Record<string, string>> = {
  docx: `${OFFICE}.wordprocessingml.document`,
  xlsx: `${OFFICE}.spreadsheetml.sheet`,
  pptx: `${OFFICE}.presentationml.presentation`,
  doc: 'application/msword',
  xls: 'application/vnd.ms-excel',
  msg: 'application/vnd.ms-outlook',
  odt: 'application/vnd.oasis.opendocument.text',
  ods: 'application/vnd.oasis.opendocument.spreadsheet',
  pages: 'application/vnd.apple.pages',
  numbers: 'application/vnd.apple.numbers',
  rtf: 'application/rtf',
  txt: 'text/plain',
  csv: 'text/csv',
  html: 'text/html',
  htm: 'text/html',
  zip: 'application/zip',
};

/** Every kind of file that a document can hold, by extension. */
export const FILE_TYPES: Partial<Record<string, string>> = {
  pdf: PDF_MIME,
  eml: EMAIL_MIME,
  ...PICTURES,
  ...SHARED_ONLY_TYPES,
};

export const KEPT_FILES =
  'PDFs, photos, e-mails, Office documents, text and ZIP files';

/** In lower case and without the dot, if it is one of `FILE_TYPES`. */
export function extensionOfName(name: string): string | undefined {
  const extension = /\.(\w+)$/.exec(name)?.[1]?.toLowerCase();
  return Object.keys(FILE_TYPES).find(known => known === extension);
}

export function extensionOfMime(mime: string | null): string | undefined {
  return Object.keys(FILE_TYPES).find(known => FILE_TYPES[known] === mime);
}

export function withoutExtension(name: string): string {
  return extensionOfName(name) ? name.replace(/\.\w+$/, '') : name;
}

export function isPicture(mime: string | null | undefined): boolean {
  return Object.values(PICTURES).some(picture => picture === mime);
}

/** Whether the server can draw and read a kept file. */
export function hasPages({
  mime,
  problem,
}: {
  mime?: string | null;
  problem?: string | null;
}): boolean {
  return (
    !problem && (isPicture(mime) || mime === PDF_MIME || mime === EMAIL_MIME)
  );
}
