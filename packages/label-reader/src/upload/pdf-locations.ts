const JPEG_STREAM = /stream\r?\n$/;
const JPEG_START = Buffer.from('ffd8ff', 'hex');
const METADATA_MARKER = Buffer.from('ffe1', 'hex');
const METADATA = /^(?:Exif\0\0|http:\/\/ns\.adobe\.com\/)/;
/** EXIF's pointer to its GPS tags, in either byte order, or an XMP property. */
const LOCATION_MARKS = [
  ...['88250004', '25880400'].map(hex => Buffer.from(hex, 'hex')),
  Buffer.from('GPSL'),
];

function blankSegments(jpeg: Buffer): void {
  for (
    let at = jpeg.indexOf(METADATA_MARKER);
    at >= 0 && at + 4 < jpeg.length;
  ) {
    const segment = jpeg.subarray(at + 4, at + 2 + jpeg.readUInt16BE(at + 2));
    const isMetadata = METADATA.test(segment.toString('latin1', 0, 32));
    if (isMetadata && LOCATION_MARKS.some(mark => segment.includes(mark)))
      segment.fill(0);
    at = jpeg.indexOf(
      METADATA_MARKER,
      at + 2 + (isMetadata ? segment.length : 0),
    );
  }
}

/**
 * Zeroes, in place, the metadata that gives a location in a PDF's JPEG pictures. No byte moves, so the
 * PDF's own structure is never rewritten. A signed PDF is left alone: any change would void its signature.
 */
export function blankPhotoLocations(pdf: Buffer): Buffer {
  if (pdf.includes('/ByteRange')) return pdf;
  for (
    let at = pdf.indexOf(JPEG_START);
    at >= 0;
    at = pdf.indexOf(JPEG_START, at + 1)
  ) {
    if (!JPEG_STREAM.test(pdf.toString('latin1', Math.max(0, at - 8), at)))
      continue;
    const end = pdf.indexOf('endstream', at);
    blankSegments(pdf.subarray(at, end < 0 ? undefined : end));
    if (end < 0) break;
    at = end;
  }
  return pdf;
}
