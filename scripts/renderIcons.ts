import sharp from 'sharp';
import { LOGO_CORNER_RADIUS, LOGO_PATH, LOGO_SIZE } from '../src/theme/logo';
import { lightColors } from '../src/theme/tokens';
import { runMain } from './runMain';

const ANDROID_SIZES_BY_DENSITY = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };
const IOS_ASSET_DIRECTORY = 'ios/Keelson/Images.xcassets';

function renderLogo(sizePx: number, cornerRadius = LOGO_CORNER_RADIUS) {
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 ${LOGO_SIZE} ${LOGO_SIZE}">
      <rect width="100%" height="100%" rx="${cornerRadius}" fill="${lightColors.primaryFill}"/>
      <path d="${LOGO_PATH}" fill="${lightColors.onFill}"/>
    </svg>`),
  );
}

runMain(async () => {
  for (const [density, sizePx] of Object.entries(ANDROID_SIZES_BY_DENSITY)) {
    await renderLogo(sizePx).toFile(`android/app/src/main/res/mipmap-${density}/ic_launcher.png`);
  }
  // The App Store requires a square icon with no alpha channel.
  await renderLogo(1024, 0)
    .removeAlpha()
    .toFile(`${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/icon.png`);
  await renderLogo(264).toFile(`${IOS_ASSET_DIRECTORY}/LaunchLogo.imageset/logo.png`);
});
