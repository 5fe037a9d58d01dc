import sharp from 'sharp';

import type { Random } from './seeded';

const [WIDTH, HEIGHT] = [2000, 1500];

/** A JPEG of a drawn plate as a phone might catch it: askew, in perspective, blurred, with glare and noise. */
export async function photograph(svg: string, random: Random): Promise<Buffer> {
  const between = (low: number, high: number) => low + random() * (high - low);
  const { data, info } = await sharp(Buffer.from(svg))
    .flatten()
    .greyscale()
    .blur(between(0.6, 1.4))
    .raw()
    .toBuffer({ resolveWithObject: true });
  const zoom = info.height / (HEIGHT * between(0.45, 0.85));
  const angle = between(-0.2, 0.2) + (random() < 0.25 ? Math.PI / 2 : 0);
  const [cos, sin] = [Math.cos(angle) * zoom, Math.sin(angle) * zoom];
  const [tiltX, tiltY] = [between(-2e-4, 2e-4), between(-2e-4, 2e-4)];
  const [glareX, glareY, glare] = [
    between(-400, 400),
    between(-400, 400),
    between(0.2, 0.75),
  ];
  const [light, noise] = [between(0.4, 1), between(6, 22)];
  const pixels = new Uint8ClampedArray(WIDTH * HEIGHT);
  for (let i = 0; i < pixels.length; i++) {
    const [x, y] = [
      (i % WIDTH) - WIDTH / 2,
      Math.floor(i / WIDTH) - HEIGHT / 2,
    ];
    const depth = 1 + tiltX * x + tiltY * y;
    const column = Math.round((x * cos + y * sin) / depth + info.width / 2);
    const row = Math.round((y * cos - x * sin) / depth + info.height / 2);
    const onPlate =
      column >= 0 && column < info.width && row >= 0 && row < info.height;
    const lit = (onPlate ? data[row * info.width + column]! : 120) * light;
    const shine =
      glare / (1 + ((x - glareX) ** 2 + (y - glareY) ** 2) / 30_000);
    pixels[i] = lit + (255 - lit) * shine + (random() - 0.5) * 2 * noise;
  }
  return sharp(pixels, { raw: { width: WIDTH, height: HEIGHT, channels: 1 } })
    .blur(0.6)
    .jpeg({ quality: 75 })
    .toBuffer();
}
