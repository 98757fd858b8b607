// Renders the app icons and the launch screens' logo into ios/ and android/.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { darkColors } from '@wardroom/design/src/theme/colors';
import sharp, { type Sharp } from 'sharp';

const APP_DIRECTORY = path.resolve(import.meta.dirname, '..');
const IOS_ASSET_DIRECTORY = 'ios/Wardroom/Images.xcassets';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const ANDROID_DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

// The shapes of `Logo` in the design package, on the same 64-unit grid.
const SHIELD = 'd="M32 11 50 17.5V31C50 42 42.5 50 32 54 21.5 50 14 42 14 31V17.5Z"';
const LETTER = `d="M22.5 25 27 39 32 28.5 37 39 41.5 25" fill="none" stroke-width="3.6"
  stroke-linecap="round" stroke-linejoin="round"`;

const MARK = `<path ${SHIELD} fill="${darkColors.accent}"/>
  <path ${LETTER} stroke="${darkColors.onAccent}"/>`;
const MONOCHROME_MARK = `<mask id="mark"><path ${SHIELD} fill="white"/><path ${LETTER} stroke="black"/></mask>
  <rect width="64" height="64" fill="white" mask="url(#mark)"/>`;

function createTile(cornerRadius: number): string {
  return `<rect width="64" height="64" rx="${cornerRadius}" fill="${darkColors.outgoingMessage}"/>${MARK}`;
}

/** `viewSize` is how many grid units, around the centre, the image shows. */
function renderSvg(content: string, sizePx: number, viewSize = 64): Sharp {
  const origin = (64 - viewSize) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
    viewBox="${origin} ${origin} ${viewSize} ${viewSize}">${content}</svg>`;
  return sharp(Buffer.from(svg));
}

async function writePng(relativePath: string, image: Sharp): Promise<void> {
  const outputPath = path.join(APP_DIRECTORY, relativePath);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
}

// The App Store refuses an icon that has an alpha channel.
await writePng(
  `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/icon.png`,
  renderSvg(createTile(0), 1024).removeAlpha(),
);
await writePng(`${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/icon-dark.png`, renderSvg(MARK, 1024));
await writePng(
  `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/icon-tinted.png`,
  renderSvg(MONOCHROME_MARK, 1024).flatten(),
);
for (const scale of [2, 3]) {
  await writePng(
    `${IOS_ASSET_DIRECTORY}/LaunchLogo.imageset/logo@${scale}x.png`,
    renderSvg(createTile(17), 80 * scale),
  );
}

for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
  const images = {
    [`mipmap-${density}/ic_launcher`]: renderSvg(createTile(17), 48 * scale, 70),
    // A launcher shows the middle 72 dp of an adaptive icon's 108 dp.
    [`mipmap-${density}/ic_launcher_foreground`]: renderSvg(MARK, 108 * scale, 104),
    [`mipmap-${density}/ic_launcher_monochrome`]: renderSvg(MONOCHROME_MARK, 108 * scale, 120),
    [`drawable-${density}/ic_notification`]: renderSvg(MONOCHROME_MARK, 24 * scale, 48),
    [`drawable-${density}/launch_logo`]: renderSvg(createTile(17), 80 * scale),
  };
  for (const [name, image] of Object.entries(images)) {
    await writePng(`${ANDROID_RESOURCE_DIRECTORY}/${name}.png`, image);
  }
}
