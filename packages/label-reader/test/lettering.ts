import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { create, type Font } from 'fontkit';

export type Face =
  | 'Sans'
  | 'Sans-Bold'
  | 'SansCondensed'
  | 'SansCondensed-Bold'
  | 'SansMono'
  | 'SansMono-Bold';

const fonts = new Map<Face, Font>();

function fontOf(face: Face): Font {
  if (!fonts.has(face)) {
    const file = createRequire(import.meta.url).resolve(
      `dejavu-fonts-ttf/ttf/DejaVu${face}.ttf`,
    );
    fonts.set(face, create(readFileSync(file)) as Font);
  }
  return fonts.get(face)!;
}

/** SVG for text whose baseline starts at x, y. It is drawn as outlines, so no system font is needed. */
export function lettering(
  text: string,
  x: number,
  y: number,
  size: number,
  face: Face = 'Sans',
): string {
  const font = fontOf(face);
  const scale = size / font.unitsPerEm;
  let advance = 0;
  const glyphs = font.glyphsForString(text).map(glyph => {
    const outline = glyph.path.translate(advance, 0).toSVG();
    advance += glyph.advanceWidth;
    return outline;
  });
  return `<path transform="translate(${x} ${y}) scale(${scale} ${-scale})" d="${glyphs.join('')}"/>`;
}
