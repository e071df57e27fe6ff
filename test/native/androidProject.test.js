import path from 'node:path';
import {
  findCaptures,
  findElements,
  listFiles,
  readSources,
  readText,
  readXml,
} from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const RESOURCE_DIRECTORY = `${MAIN_DIRECTORY}/res`;
const REMOTE_VIEW_TAGS = [
  'Chronometer',
  'FrameLayout',
  'ImageView',
  'LinearLayout',
  'ProgressBar',
  'TextView',
  'include',
];

const manifest = readXml(`${MAIN_DIRECTORY}/AndroidManifest.xml`);

/** Returns each resource that the app defines, as "type/name". */
function listResources() {
  const fileResources = listFiles(RESOURCE_DIRECTORY, /res\/(?!values)/).map(
    filePath => {
      const { dir, name } = path.parse(filePath);
      return `${path.basename(dir).split('-')[0]}/${name}`;
    },
  );
  const valueResources = listFiles(`${RESOURCE_DIRECTORY}/values`, /\.xml$/)
    .flatMap(filePath => findElements(readXml(filePath), '*'))
    .map(element => `${element.tagName}/${element.getAttribute('name')}`);
  const viewIds = findCaptures(
    readSources(`${RESOURCE_DIRECTORY}/layout`, /\.xml$/),
    /@\+(id\/\w+)/g,
  );
  return [...fileResources, ...valueResources, ...viewIds];
}

function expectResourcesToExist(references) {
  const resources = listResources();
  expect(references).not.toEqual([]);
  expect(references.filter(name => !resources.includes(name))).toEqual([]);
}

const listKotlinClasses = directory =>
  listFiles(directory, /\.kt$/).flatMap(filePath => {
    const source = readText(filePath);
    const [packageName] = findCaptures(source, /^package ([\w.]+)/gm);
    return findCaptures(source, /^class (\w+)/gm).map(
      className => `${packageName}.${className}`,
    );
  });

test('each resource that XML references exists', () => {
  // Names that start with abc_ belong to AppCompat.
  expectResourcesToExist(
    findCaptures(
      readSources(MAIN_DIRECTORY, /\.xml$/),
      /@(\w+\/(?!abc_)[\w.]+)/g,
    ),
  );
});

test('each resource that Kotlin references exists', () => {
  const references = findCaptures(
    readSources(MAIN_DIRECTORY, /\.kt$/),
    /(?<![\w.])R\.(\w+\.\w+)/g,
  );

  expectResourcesToExist(references.map(name => name.replace('.', '/')));
});

test('the notification icon that JavaScript names exists', () => {
  const iconNames = findCaptures(
    readSources('src/services/phone', /\.js$/),
    /smallIcon: '(\w+)'/g,
  );

  expectResourcesToExist(iconNames.map(name => `drawable/${name}`));
});

test.each(['application', 'activity', 'receiver', 'service'])(
  'each <%s> of the manifest names an existing class',
  tagName => {
    const classNames = [
      ...listKotlinClasses(MAIN_DIRECTORY),
      ...listKotlinClasses('node_modules/react-native-audio-api/android/src'),
    ];
    const declaredNames = findElements(manifest, tagName).map(element =>
      element.getAttribute('android:name').replace(/^\./, 'app.ripen.focus.'),
    );

    expect(declaredNames).not.toEqual([]);
    expect(classNames).toEqual(expect.arrayContaining(declaredNames));
  },
);

test('widget layouts contain only views that RemoteViews can inflate', () => {
  const tagNames = listFiles(RESOURCE_DIRECTORY, /layout\/widget_/)
    .flatMap(filePath => findElements(readXml(filePath), '*'))
    .map(element => element.tagName);

  expect(tagNames.filter(name => !REMOTE_VIEW_TAGS.includes(name))).toEqual([]);
});

test('the manifest turns backup off', () => {
  const [application] = findElements(manifest, 'application');

  expect(application.getAttribute('android:allowBackup')).toBe('false');
  expect(application.getAttribute('android:dataExtractionRules')).toBe(
    '@xml/data_extraction_rules',
  );
});

test.each(['cloud-backup', 'device-transfer'])(
  '%s excludes the MMKV files and the widget timeline',
  tagName => {
    const [section] = findElements(
      readXml(`${RESOURCE_DIRECTORY}/xml/data_extraction_rules.xml`),
      tagName,
    );
    const domains = findElements(section, 'exclude').map(element =>
      element.getAttribute('domain'),
    );

    expect(domains).toEqual(expect.arrayContaining(['file', 'sharedpref']));
  },
);

test('the activity opens ripen:// links', () => {
  const [activity] = findElements(manifest, 'activity');
  const [data] = findElements(activity, 'data');

  expect(data.getAttribute('android:scheme')).toBe('ripen');
});
