// These copy the picture's own data and leave out everything else, so no pixel changes and no location can stay.
// Each gives null for a file that does not end as its format says.

const FIRST_MARKER = 0xc0;
const START_OF_IMAGE = 0xd8;
const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;
const COMMENT = 0xfe;
/** The application segments that say how to show colours. */
const COLOUR_SEGMENTS = new Map([
  [0xe0, 'JFIF\0'],
  [0xe2, 'ICC_PROFILE\0'],
  [0xee, 'Adobe'],
]);

function isPictureSegment(marker: number, segment: Buffer): boolean {
  if (marker < 0xe0) return true;
  const name = COLOUR_SEGMENTS.get(marker);
  return (
    marker !== COMMENT &&
    name !== undefined &&
    segment.toString('latin1', 4, 4 + name.length) === name
  );
}

/** An EXIF segment whose only tag is the orientation. */
function orientationSegment(orientation: number): Buffer {
  const header = 'ffe10022' + '457869660000' + '4d4d002a00000008';
  const directory = `0001 0112 0003 00000001 000${orientation}0000 00000000`;
  return Buffer.from(header + directory.replaceAll(' ', ''), 'hex');
}

/** The place of the next marker, past compressed data, restart markers and padding; -1 if there is none. */
function nextMarker(jpeg: Buffer, from: number): number {
  for (
    let at = jpeg.indexOf(0xff, from);
    at >= 0;
    at = jpeg.indexOf(0xff, at + 1)
  ) {
    const code = jpeg[at + 1] ?? 0;
    if (code !== 0 && code !== 0xff && (code < 0xd0 || code > 0xd7)) return at;
  }
  return -1;
}

/** Also drops what follows the picture: a motion photo's video and a depth or gain map have locations of their own. */
export function stripJpeg(jpeg: Buffer, orientation: number): Buffer | null {
  const kept = [jpeg.subarray(0, 2)];
  for (let at = nextMarker(jpeg, 2); at >= 0;) {
    const marker = jpeg.readUInt8(at + 1);
    if (marker === END_OF_IMAGE) {
      const afterJfif = kept[1]?.[1] === 0xe0 ? 2 : 1;
      if (orientation > 1)
        kept.splice(afterJfif, 0, orientationSegment(orientation));
      return Buffer.concat([...kept, jpeg.subarray(at, at + 2)]);
    }
    if (marker < FIRST_MARKER || marker === START_OF_IMAGE) return null;
    if (at + 4 > jpeg.length) return null;
    const end = at + 2 + jpeg.readUInt16BE(at + 2);
    const next = nextMarker(jpeg, end);
    const segment = jpeg.subarray(at, marker === START_OF_SCAN ? next : end);
    if (isPictureSegment(marker, segment)) kept.push(segment);
    at = next;
  }
  return null;
}

const PNG_PICTURE_CHUNKS = new Set([
  'IHDR',
  'PLTE',
  'IDAT',
  'IEND',
  'tRNS',
  'gAMA',
  'cHRM',
  'sRGB',
  'iCCP',
  'cICP',
  'sBIT',
  'pHYs',
]);

export function stripPng(png: Buffer): Buffer | null {
  const kept = [png.subarray(0, 8)];
  for (let at = 8; at + 12 <= png.length;) {
    const name = png.toString('latin1', at + 4, at + 8);
    const end = at + 12 + png.readUInt32BE(at);
    if (PNG_PICTURE_CHUNKS.has(name)) kept.push(png.subarray(at, end));
    if (name === 'IEND') return Buffer.concat(kept);
    at = end;
  }
  return null;
}

const WEBP_PICTURE_CHUNKS = new Set([
  'VP8X',
  'VP8 ',
  'VP8L',
  'ALPH',
  'ICCP',
  'ANIM',
  'ANMF',
]);
const WEBP_FLAGS_AT = 20;
const WEBP_HAS_EXIF_OR_XMP = 0b1100;

export function stripWebp(webp: Buffer): Buffer | null {
  if (webp.length < WEBP_FLAGS_AT) return null;
  const length = 8 + webp.readUInt32LE(4);
  if (length > webp.length) return null;
  const kept = [webp.subarray(0, 12)];
  for (let at = 12; at + 8 <= length;) {
    const size = webp.readUInt32LE(at + 4);
    const end = at + 8 + size + (size % 2);
    if (WEBP_PICTURE_CHUNKS.has(webp.toString('latin1', at, at + 4)))
      kept.push(webp.subarray(at, end));
    at = end;
  }
  const stripped = Buffer.concat(kept);
  if (stripped.length <= WEBP_FLAGS_AT) return null;
  stripped.writeUInt32LE(stripped.length - 8, 4);
  if (stripped.toString('latin1', 12, 16) === 'VP8X') {
    stripped.writeUInt8(
      stripped.readUInt8(WEBP_FLAGS_AT) & ~WEBP_HAS_EXIF_OR_XMP,
      WEBP_FLAGS_AT,
    );
  }
  return stripped;
}
