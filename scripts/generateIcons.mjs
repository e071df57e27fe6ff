/** Renders the SVG files of assets/brand to every icon and splash image of both platforms. */
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

const BRAND_DIRECTORY = 'assets/brand';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_APP_CATALOG = 'ios/Ripen/Images.xcassets';
const IOS_WIDGET_CATALOG = 'ios/RipenWidgetExtension/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [2, 3];
const SPLASH_LOGO_SIZE = 128;
const ICON_LOGO_RATIO = 0.75;

const renderSvg = (name, size) =>
  sharp(path.join(BRAND_DIRECTORY, `${name}.svg`)).resize(size, size);

/** Centres the logo on a transparent square of `canvasSize` pixels. */
function renderPaddedLogo(logoSize, canvasSize) {
  const padding = Math.round((canvasSize - logoSize) / 2);
  return renderSvg('logo', canvasSize - 2 * padding).extend({
    top: padding,
    right: padding,
    bottom: padding,
    left: padding,
    background: 'transparent',
  });
}

/** Keeps the alpha channel of `image` and makes every pixel white. */
async function renderSilhouette(image) {
  const { data, info } = await image.toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  return sharp({
    create: { width, height, channels: 4, background: 'white' },
  }).composite([{ input: data, blend: 'dest-in' }]);
}

async function renderSquareIcon(size) {
  const logo = await renderPaddedLogo(size * ICON_LOGO_RATIO, size).toBuffer();
  const icon = renderSvg('background', size).composite([{ input: logo }]);
  return sharp(await icon.toBuffer());
}

async function renderRoundIcon(size) {
  const mask = `<svg width="${size}" height="${size}"><circle cx="50%" cy="50%" r="48%"/></svg>`;
  const icon = await renderSquareIcon(size);
  return icon.composite([{ input: Buffer.from(mask), blend: 'dest-in' }]);
}

/** `images` maps a path under `outputDirectory`, without its extension, to an image. */
async function writeImages(outputDirectory, images) {
  for (const [name, image] of Object.entries(images)) {
    const filePath = path.join(outputDirectory, `${name}.png`);
    mkdirSync(path.dirname(filePath), { recursive: true });
    await image.png({ compressionLevel: 9 }).toFile(filePath);
  }
}

async function writeAndroidImages() {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    // A launcher may mask all of a 108 dp adaptive layer except a 66 dp circle.
    const renderLayer = () => renderPaddedLogo(52 * scale, 108 * scale);
    await writeImages(`${ANDROID_RESOURCES}/mipmap-${density}`, {
      ic_launcher: await renderRoundIcon(48 * scale),
      ic_launcher_foreground: renderLayer(),
      ic_launcher_monochrome: await renderSilhouette(renderLayer()),
    });
    await writeImages(`${ANDROID_RESOURCES}/drawable-${density}`, {
      ic_notification: await renderSilhouette(
        renderPaddedLogo(22 * scale, 24 * scale),
      ),
      splash_logo: renderPaddedLogo(SPLASH_LOGO_SIZE * scale, 288 * scale),
      widget_logo: renderSvg('logo', 20 * scale),
    });
  }
  await writeImages(`${ANDROID_RESOURCES}/drawable-nodpi`, {
    widget_preview: renderSvg('widget-preview', 510),
  });
  await writeImages(BRAND_DIRECTORY, {
    'play-store-icon': await renderSquareIcon(512),
  });
}

async function writeIosImages() {
  const renderLayer = () => renderPaddedLogo(1024 * ICON_LOGO_RATIO, 1024);
  const silhouette = await renderSilhouette(renderLayer());
  await writeImages(`${IOS_APP_CATALOG}/AppIcon.appiconset`, {
    // App Store Connect rejects a default icon that has an alpha channel.
    icon: (await renderSquareIcon(1024)).removeAlpha(),
    'icon-dark': renderLayer(),
    'icon-tinted': sharp(await silhouette.png().toBuffer()).flatten(),
  });
  for (const scale of IOS_SCALES) {
    await writeImages(`${IOS_APP_CATALOG}/SplashLogo.imageset`, {
      [`logo@${scale}x`]: renderSvg('logo', SPLASH_LOGO_SIZE * scale),
    });
    await writeImages(`${IOS_WIDGET_CATALOG}/Logo.imageset`, {
      [`logo@${scale}x`]: renderSvg('logo', 20 * scale),
    });
  }
}

await writeAndroidImages();
await writeIosImages();
