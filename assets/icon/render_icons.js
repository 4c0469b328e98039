/* eslint-env node */
// Renders mark.svg into every icon and launch image of both projects.
const fs = require('node:fs');
const path = require('node:path');
const {chromium} = require('@playwright/test');
const {PNG} = require('pngjs');
const {findChromium} = require('../../dev/find_chromium');

const ROOT = path.join(__dirname, '../..');
const IOS_CATALOGUE = 'ios/Dayleaf/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const PNG_COLOUR_TYPE = {rgb: 2, rgba: 6};

const ICON_BACKGROUND = 'linear-gradient(#C9620F, #A24508)';

/** Values for the CSS variables of mark.svg. */
const PALETTES = {
  icon: '--page: #FBF5E4; --ink: #22304A',
  light: '--page: #B4500A; --ink: #B4500A; --midrib-cutout: 1',
  dark: '--page: #FFA24D; --ink: #FFA24D; --midrib-cutout: 1',
  monochrome:
    '--page: #FFF; --ink: #FFF; --midrib-cutout: 1; --ruling-opacity: 0.5',
};

function listIosImages() {
  const icons = [
    {name: 'icon', palette: 'icon', background: ICON_BACKGROUND},
    {name: 'icon_dark', palette: 'dark', background: '#1A2029'},
    {name: 'icon_tinted', palette: 'monochrome', background: '#000'},
  ].map(({name, ...appearance}) => ({
    ...appearance,
    filePath: `${IOS_CATALOGUE}/AppIcon.appiconset/${name}.png`,
    size: 1024,
    // The App Store refuses an icon that has an alpha channel.
    colourType: PNG_COLOUR_TYPE.rgb,
  }));
  const launchMarks = [2, 3].flatMap(scale =>
    Object.entries({mark: 'light', mark_dark: 'dark'}).map(
      ([name, palette]) => ({
        filePath: `${IOS_CATALOGUE}/LaunchMark.imageset/${name}@${scale}x.png`,
        size: 160 * scale,
        palette,
      }),
    ),
  );
  return [...icons, ...launchMarks];
}

/** A launcher shows the middle 72 dp of an adaptive layer's 108 dp. */
function listAndroidImages(density, scale) {
  const adaptiveLayer = {size: 108 * scale, markScale: 0.6};
  const launchMark = {size: 288 * scale, markScale: 160 / 288};
  return Object.entries({
    [`mipmap-${density}/ic_launcher`]: {
      size: 48 * scale,
      palette: 'icon',
      background: ICON_BACKGROUND,
      cornerRadius: '22%',
    },
    [`mipmap-${density}/ic_launcher_background`]: {
      ...adaptiveLayer,
      background: ICON_BACKGROUND,
    },
    [`mipmap-${density}/ic_launcher_foreground`]: {
      ...adaptiveLayer,
      palette: 'icon',
    },
    [`mipmap-${density}/ic_launcher_monochrome`]: {
      ...adaptiveLayer,
      palette: 'monochrome',
    },
    [`drawable-${density}/launch_mark`]: {...launchMark, palette: 'light'},
    [`drawable-night-${density}/launch_mark`]: {...launchMark, palette: 'dark'},
  }).map(([name, image]) => ({
    ...image,
    filePath: `${ANDROID_RESOURCES}/${name}.png`,
  }));
}

async function renderImage(page, markSvg, image) {
  const {
    filePath,
    size,
    palette,
    background = 'none',
    cornerRadius = 0,
    markScale = 1,
    colourType = PNG_COLOUR_TYPE.rgba,
  } = image;
  await page.setViewportSize({width: size, height: size});
  await page.setContent(`
    <body style="margin: 0; overflow: hidden">
      <div style="height: 100vh; background: ${background}; border-radius: ${cornerRadius}">
        <div style="scale: ${markScale}; height: 100%; ${PALETTES[palette]}">
          ${palette ? markSvg : ''}
        </div>
      </div>
    </body>`);
  const png = PNG.sync.read(await page.screenshot({omitBackground: true}));
  const outputPath = path.join(ROOT, filePath);
  fs.mkdirSync(path.dirname(outputPath), {recursive: true});
  fs.writeFileSync(outputPath, PNG.sync.write(png, {colorType: colourType}));
}

async function renderImages() {
  const markSvg = fs.readFileSync(path.join(__dirname, 'mark.svg'), 'utf8');
  const images = [
    ...listIosImages(),
    ...Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]) =>
      listAndroidImages(density, scale),
    ),
  ];
  const browser = await chromium.launch({executablePath: findChromium()});
  try {
    const page = await browser.newPage();
    for (const image of images) {
      await renderImage(page, markSvg, image);
    }
  } finally {
    await browser.close();
  }
}

renderImages();
