import appConfig from '../../app.json';
import { version } from '../../package.json';
import { COLORS } from '../../src/constants/theme';
import { findElements, readText, readXml } from './projectFiles';

const ADMOB_APP_ID = /^ca-app-pub-\d{16}~\d{10}$/;

const adsConfig = appConfig['react-native-google-mobile-ads'];

/** Converts "ripen_on_accent" to "onAccent". */
const toTokenName = resourceName =>
  resourceName
    .replace('ripen_', '')
    .replace(/_(\w)/g, (_, letter) => letter.toUpperCase());

test('both platforms have the version of package.json', () => {
  expect(readText('android/app/build.gradle')).toContain(
    `versionName "${version}"`,
  );
  expect(readText('ios/Config/Project.xcconfig')).toContain(
    `MARKETING_VERSION = ${version}`,
  );
});

test('both platforms have an AdMob app id', () => {
  expect(adsConfig.android_app_id).toMatch(ADMOB_APP_ID);
  expect(adsConfig.ios_app_id).toMatch(ADMOB_APP_ID);
});

test('ad measurement is delayed until the app starts the SDK', () => {
  expect(adsConfig.delay_app_measurement_init).toBe(true);
});

const androidColors = findElements(
  readXml('android/app/src/main/res/values/colors.xml'),
  'color',
).map(color => [toTokenName(color.getAttribute('name')), color.textContent]);

test.each(androidColors)(
  'the Android colour %s equals its design token',
  (tokenName, color) => {
    expect(color).toBe(COLORS[tokenName]);
  },
);

const iosColors = Array.from(
  readText('ios/RipenWidgetExtension/Theme.swift').matchAll(
    /let (\w+) = Color\(hex: "(#\w+)"\)/g,
  ),
  match => match.slice(1),
);

test.each(iosColors)(
  'the iOS colour %s equals its design token',
  (tokenName, color) => {
    expect(color).toBe(COLORS[tokenName]);
  },
);
