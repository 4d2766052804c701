import sharp, { type Sharp } from 'sharp';
import { BRAND_MARK } from '../../src/theme/brandMark';
import { ACTION_COLORS, PALETTES } from '../../src/theme/palette';
import { writeAsset } from './output';

export const MARK_COLORS = {
  background: PALETTES.dark.page,
  bar: PALETTES.dark.text,
  athlete: ACTION_COLORS.green.dark,
};

const IOS_CATALOG = 'ios/Traction/Images.xcassets';
const LAUNCH_MARK_POINTS = 120;

const MARK_ELEMENTS =
  `<path fill="${MARK_COLORS.bar}" d="${BRAND_MARK.barPath}"/>` +
  `<path fill="${MARK_COLORS.athlete}" d="${BRAND_MARK.athletePath}"/>`;

function buildSvg(sizePixels: number, viewBox: string, elements: string): Buffer {
  const size = `width="${sizePixels}" height="${sizePixels}"`;
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="${viewBox}">${elements}</svg>\n`,
  );
}

export function renderAppIcon(sizePixels: number, cornerRadiusPercent = 0): Sharp {
  const background = `<rect width="100" height="100" rx="${cornerRadiusPercent}" fill="${MARK_COLORS.background}"/>`;
  // A T is top-heavy, so it sits below the geometric center.
  const mark = `<g transform="translate(18 19.5)">${MARK_ELEMENTS}</g>`;
  return sharp(buildSvg(sizePixels, '0 0 100 100', background + mark)).png();
}

export async function writeIosImages(): Promise<void> {
  // App Store Connect refuses an icon that has an alpha channel.
  const icon = await renderAppIcon(1024).removeAlpha().toBuffer();
  await writeAsset(`${IOS_CATALOG}/AppIcon.appiconset/AppIcon.png`, icon);
  const launchMark = buildSvg(LAUNCH_MARK_POINTS, BRAND_MARK.viewBox, MARK_ELEMENTS);
  await writeAsset(`${IOS_CATALOG}/LaunchMark.imageset/LaunchMark.svg`, launchMark);
}

export async function writeStoreImages(): Promise<void> {
  await writeAsset('assets/brand/mark.svg', buildSvg(512, BRAND_MARK.viewBox, MARK_ELEMENTS));
  await writeAsset('assets/brand/play-store-icon.png', await renderAppIcon(512).toBuffer());
}
