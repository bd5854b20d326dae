// Renders app-icon.svg into the asset catalog. Run `npx tsx assets/render-icons.ts`.
import path from 'node:path';
import sharp from 'sharp';

const sourcePath = path.join(__dirname, 'app-icon.svg');
const catalogDirectory = path.join(__dirname, '../ios/Doorkey/Images.xcassets');
const launchMarkPoints = 96;

/** App Store Connect rejects an icon with an alpha channel. */
async function renderAppIcon() {
  await sharp(sourcePath)
    .removeAlpha()
    .toFile(path.join(catalogDirectory, 'AppIcon.appiconset/AppIcon.png'));
}

async function renderLaunchMark(scale: number) {
  const size = launchMarkPoints * scale;
  const mask = `<svg width="${size}" height="${size}"><rect width="100%" height="100%" rx="22.5%"/></svg>`;
  const fileName = `LaunchMark@${scale}x.png`;
  await sharp(sourcePath)
    .resize(size)
    .composite([{ input: Buffer.from(mask), blend: 'dest-in' }])
    .toFile(path.join(catalogDirectory, 'LaunchMark.imageset', fileName));
}

Promise.all([renderAppIcon(), renderLaunchMark(2), renderLaunchMark(3)]);
