// Renders every app icon and splash image from the logo: node dev/renderIcons.js
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

import { LOGO_PATHS, LOGO_SIZE } from '../src/constants/logo.js';
import { palette } from '../src/constants/theme.js';
import { launchChromium } from '../test/support/browser/chromium.js';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Lintel/Images.xcassets';

const createSvg = ({
  logoScale,
  color = palette.textInverse,
  background = palette.brand,
  cornerRadius = 0,
}) => {
  const inset = (LOGO_SIZE * (1 - logoScale)) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${LOGO_SIZE} ${LOGO_SIZE}">
  <rect width="100%" height="100%" rx="${cornerRadius}" fill="${background}"/>
  <g transform="translate(${inset} ${inset}) scale(${logoScale})">
    <path d="${LOGO_PATHS.house}" fill="${color}"/>
    <path d="${LOGO_PATHS.lintel}" fill="${palette.logoLintel}"/>
  </g>
</svg>
`;
};

const LOGO = createSvg({
  logoScale: 1,
  color: palette.brand,
  background: 'none',
});
const ROUNDED_ICON = createSvg({ logoScale: 0.75, cornerRadius: 14 });
const SQUARE_ICON = createSvg({ logoScale: 0.75 });
const ADAPTIVE_FOREGROUND = createSvg({ logoScale: 0.5, background: 'none' });

const IMAGES = [
  // Chromium renders an SVG favicon again, on the main thread, at each change of URL.
  ['web/public/favicon.png', ROUNDED_ICON, 64],
  ['web/public/icons/logo.png', LOGO, 384],
  ['web/public/icons/icon-192.png', ROUNDED_ICON, 192],
  ['web/public/icons/icon-512.png', ROUNDED_ICON, 512],
  ['web/public/icons/maskable-512.png', SQUARE_ICON, 512],
  ['web/public/icons/apple-touch-icon.png', SQUARE_ICON, 180],
  [`${ANDROID_RESOURCES}/mipmap-xxxhdpi/ic_launcher.png`, ROUNDED_ICON, 192],
  [
    `${ANDROID_RESOURCES}/mipmap-xxxhdpi/ic_launcher_foreground.png`,
    ADAPTIVE_FOREGROUND,
    432,
  ],
  [`${ANDROID_RESOURCES}/drawable-xxxhdpi/splashscreen_logo.png`, LOGO, 512],
  [
    `${IOS_ASSETS}/AppIcon.appiconset/App-Icon-1024x1024@1x.png`,
    SQUARE_ICON,
    1024,
  ],
  [`${IOS_ASSETS}/SplashLogo.imageset/SplashLogo@3x.png`, LOGO, 384],
];

const browser = await launchChromium();
const page = await browser.newPage();

const renderPng = async (svg, pixelSize) => {
  await page.setViewportSize({ width: pixelSize, height: pixelSize });
  await page.setContent(`<body style="margin: 0">${svg}</body>`);
  return page.screenshot({ omitBackground: true });
};

for (const [path, svg, pixelSize] of IMAGES) {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, await renderPng(svg, pixelSize));
}
await browser.close();
