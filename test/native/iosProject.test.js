import { parse } from '@bacons/xcode/json';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { FONTS } from '../../src/constants/theme';
import { findCaptures, listFiles, readPlist, readText } from './projectFiles';

const APP_TARGET = 'Ripen';
const WIDGET_TARGET = 'RipenWidgetExtension';

const projectText = readText('ios/Ripen.xcodeproj/project.pbxproj');
const { objects, rootObject } = parse(projectText);
const appInfo = readPlist('ios/Ripen/Info.plist');

/** Returns [id, path] for each source tree file under the group or file `id`. */
function resolveFilePaths(id, parentDirectory) {
  const { children, path: relativePath = '', sourceTree } = objects[id];
  if (sourceTree !== '<group>') {
    return [];
  }
  const fullPath = path.posix.join(parentDirectory, relativePath);
  return children
    ? children.flatMap(childId => resolveFilePaths(childId, fullPath))
    : [[id, fullPath]];
}

const pathsById = new Map(
  resolveFilePaths(objects[rootObject].mainGroup, 'ios'),
);

const findTarget = name =>
  objects[rootObject].targets
    .map(id => objects[id])
    .find(target => target.name === name);

const listPhaseFileIds = (targetName, phaseType) =>
  findTarget(targetName)
    .buildPhases.filter(id => objects[id].isa === phaseType)
    .flatMap(id => objects[id].files)
    .map(id => objects[id].fileRef);

const listPhasePaths = (targetName, phaseType) =>
  listPhaseFileIds(targetName, phaseType)
    .map(id => pathsById.get(id))
    .sort();

test('each object id in the project is defined', () => {
  const ids = findCaptures(projectText, /\b([0-9A-F]{24})\b/g);

  expect(ids).toEqual(Object.keys(objects).sort());
});

test('each file that the project names exists, apart from those of CocoaPods', () => {
  const missingPaths = [...pathsById.values()].filter(
    filePath => !filePath.startsWith('ios/Pods/') && !existsSync(filePath),
  );

  expect(missingPaths).toEqual([]);
});

describe.each([APP_TARGET, WIDGET_TARGET])('the %s target', targetName => {
  const info = readPlist(`ios/${targetName}/Info.plist`);

  test('compiles its own sources and the shared ones', () => {
    expect(listPhasePaths(targetName, 'PBXSourcesBuildPhase')).toEqual([
      ...listFiles(`ios/${targetName}`, /\.(swift|m)$/),
      ...listFiles('ios/Shared', /\.swift$/),
    ]);
  });

  test('bundles each font that its Info.plist registers', () => {
    const fontPaths = info.UIAppFonts.map(name => `assets/fonts/${name}`);

    expect(listPhasePaths(targetName, 'PBXResourcesBuildPhase')).toEqual(
      expect.arrayContaining(fontPaths),
    );
  });

  test.each(['Debug', 'Release'])(
    'is entitled to its App Group in %s',
    configurationName => {
      const listId = findTarget(targetName).buildConfigurationList;
      const { buildSettings } = objects[listId].buildConfigurations
        .map(id => objects[id])
        .find(configuration => configuration.name === configurationName);
      const entitlements = readPlist(
        `ios/${buildSettings.CODE_SIGN_ENTITLEMENTS}`,
      );

      expect(entitlements['com.apple.security.application-groups']).toEqual([
        info.RipenAppGroup,
      ]);
    },
  );
});

test('the app embeds the widget extension', () => {
  expect(listPhaseFileIds(APP_TARGET, 'PBXCopyFilesBuildPhase')).toEqual([
    findTarget(WIDGET_TARGET).productReference,
  ]);
});

test('the app bundles its privacy manifest', () => {
  expect(listPhasePaths(APP_TARGET, 'PBXResourcesBuildPhase')).toContain(
    'ios/Ripen/PrivacyInfo.xcprivacy',
  );
});

test.each(Object.values(FONTS))('the app registers the font %s', family => {
  expect(appInfo.UIAppFonts).toContain(`${family}.ttf`);
});

test('the app opens ripen:// links', () => {
  expect(appInfo.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(['ripen']);
});

test('the app may play audio in the background', () => {
  expect(appInfo.UIBackgroundModes).toEqual(['audio']);
});

test('AppGroupIdentifier is unset, so MMKV stays in the directory excluded from backup', () => {
  expect(appInfo.AppGroupIdentifier).toBeUndefined();
});

test.each(listFiles('ios', /(imageset|appiconset)\/Contents\.json$/))(
  '%s lists the images in its directory',
  filePath => {
    const directory = path.dirname(filePath);
    const { images } = JSON.parse(readText(filePath));
    const listedPaths = images.map(image => `${directory}/${image.filename}`);

    expect(listedPaths.sort()).toEqual(listFiles(directory, /\.png$/));
  },
);
