import sharp from 'sharp';

const ANDROID_RESOURCES = 'android/app/src/main/res';

/** Returns the mostly opaque pixels of an image. `x` and `y` are in [0, 1]. */
async function readOpaquePixels(filePath) {
  const { data, info } = await sharp(filePath)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const pixels = [];
  for (let index = 0; index < info.width * info.height; index++) {
    if (data[index * 4 + 3] > 127) {
      pixels.push({
        x: (index % info.width) / info.width,
        y: Math.floor(index / info.width) / info.height,
        minChannel: Math.min(...data.subarray(index * 4, index * 4 + 3)),
      });
    }
  }
  return pixels;
}

test('the App Store icon is 1024 pixels square with no alpha channel', async () => {
  const metadata = await sharp(
    'ios/Ripen/Images.xcassets/AppIcon.appiconset/icon.png',
  ).metadata();

  expect(metadata).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});

test('the adaptive icon fits the 66 dp safe zone of its 108 dp layer', async () => {
  const pixels = await readOpaquePixels(
    `${ANDROID_RESOURCES}/mipmap-xhdpi/ic_launcher_foreground.png`,
  );
  const radii = pixels.map(({ x, y }) => Math.hypot(x - 0.5, y - 0.5));

  expect(radii.length).toBeGreaterThan(0);
  expect(Math.max(...radii)).toBeLessThanOrEqual(33 / 108);
});

test('the notification icon is a white silhouette', async () => {
  const pixels = await readOpaquePixels(
    `${ANDROID_RESOURCES}/drawable-mdpi/ic_notification.png`,
  );

  expect(pixels.length).toBeGreaterThan(0);
  expect(pixels.length).toBeLessThan((24 * 24) / 2);
  expect(pixels.filter(pixel => pixel.minChannel < 250)).toEqual([]);
});
