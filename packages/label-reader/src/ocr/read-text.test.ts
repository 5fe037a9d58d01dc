import '../../test/ocr-in-jest';

import sharp from 'sharp';

import { drawPlate } from '../../test/draw-plate';

import { readText } from './read-text';

const plate = await drawPlate({
  brand: 'Rheem',
  model: 'XE50M06ST45U1',
  serial: 'Q231954321',
});

test.each([0, 90, 180, 270, 25])(
  'reads lines in order when turned by %i°',
  async degrees => {
    const { lines } = await readText(
      await sharp(plate).rotate(degrees).toBuffer(),
    );
    expect(lines.map(line => line.text.replace(/\W/g, '')).join('')).toMatch(
      /^RheemMODELNOXE50M06ST45U1SERIALNOQ231954321/,
    );
  },
);
