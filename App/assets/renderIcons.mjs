// Renders icon.svg at every size that iOS, Android and the browser ask for: node App/assets/renderIcons.mjs
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

const app = path.join(import.meta.dirname, '..');
const rounded = await readFile(path.join(app, 'assets/icon.svg'), 'utf8');
const square = rounded.replace(/ rx="\d+"/, '');
const markIn = viewBox =>
  rounded
    .replace(/<rect id="ground"[^>]*>/, '')
    .replace(/viewBox="[^"]*"/, `viewBox="${viewBox}"`);

async function render(svg, size, file) {
  const target = path.join(app, file);
  await mkdir(path.dirname(target), { recursive: true });
  const image = sharp(Buffer.from(svg), { density: 720 }).resize(size);
  // The App Store refuses an icon with an alpha channel.
  await (svg === square ? image.removeAlpha() : image).png().toFile(target);
}

await render(
  square,
  1024,
  'ios/HomeEquipment/Images.xcassets/AppIcon.appiconset/icon.png',
);
await render(square, 512, 'web/public/icon.png');

const RES = 'android/app/src/main/res';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
for (const [density, scale] of Object.entries(DENSITIES)) {
  await render(rounded, 48 * scale, `${RES}/mipmap-${density}/ic_launcher.png`);
  // Launchers may crop an adaptive icon to a circle of 66 of its 108 points.
  await render(
    markIn('-32 -32 172 172'),
    108 * scale,
    `${RES}/mipmap-${density}/ic_launcher_foreground.png`,
  );
  await render(
    markIn('12 12 84 84'),
    24 * scale,
    `${RES}/drawable-${density}/ic_notification.png`,
  );
}
