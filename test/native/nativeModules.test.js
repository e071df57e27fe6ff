import { findCaptures, readSources, readText } from './projectFiles';

const ANDROID_WIDGET_DIRECTORY =
  'android/app/src/main/java/app/ripen/focus/widget';

const findCalledMethods = moduleName =>
  findCaptures(
    readSources('src/services/phone', /\.jsx?$/),
    new RegExp(`\\b${moduleName}\\s*\\.(\\w+)\\(`, 'g'),
  );

/** Returns the selector of each RCT_EXTERN_METHOD, such as "purchase:resolve:reject:". */
function findExportedSelectors(moduleName) {
  const source = readSources('ios', new RegExp(`/${moduleName}Bridge\\.m$`));
  return findCaptures(source, /RCT_EXTERN_METHOD\(([^]*?)\)$/gm).map(
    signature => signature.match(/\w+:/g).join(''),
  );
}

describe.each(['RipenWidget', 'RipenStore'])('%s on iOS', moduleName => {
  test('exports each method that JavaScript calls', () => {
    const calledMethods = findCalledMethods(moduleName);
    const exportedMethods = findExportedSelectors(moduleName).map(
      selector => selector.split(':')[0],
    );

    expect(calledMethods).not.toEqual([]);
    expect(exportedMethods).toEqual(expect.arrayContaining(calledMethods));
  });

  test('implements each exported selector in Swift', () => {
    const source = readSources('ios', new RegExp(`/${moduleName}\\.swift$`));

    expect(findCaptures(source, /@objc\(([\w:]+)\)/g)).toEqual([
      moduleName,
      ...findExportedSelectors(moduleName),
    ]);
  });
});

test('RipenWidget on Android declares each method that JavaScript calls', () => {
  const calledMethods = findCalledMethods('RipenWidget');
  const declaredMethods = findCaptures(
    readText(`${ANDROID_WIDGET_DIRECTORY}/RipenWidgetModule.kt`),
    /@ReactMethod\s+fun (\w+)/g,
  );

  expect(calledMethods).not.toEqual([]);
  expect(declaredMethods).toEqual(expect.arrayContaining(calledMethods));
});

test('both widgets read the same fields of a timeline entry', () => {
  const kotlinFields = findCaptures(
    readText(`${ANDROID_WIDGET_DIRECTORY}/WidgetEntry.kt`),
    /json\.get\w+\("(\w+)"\)/g,
  );
  const swiftFields = findCaptures(
    readText('ios/Shared/WidgetEntry.swift'),
    /let (\w+):/g,
  );

  expect(kotlinFields).toContain('startsAt');
  expect(kotlinFields).toEqual(swiftFields);
});
