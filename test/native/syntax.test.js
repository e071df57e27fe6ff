import { execFileSync } from 'node:child_process';
import { listFiles, readPlist, readXml } from './projectFiles';

function findSyntaxErrors(grammar, filePaths) {
  // --liftoff-only skips V8's optimizing compiler, which is slow on the Swift grammar.
  const output = execFileSync(process.execPath, [
    '--liftoff-only',
    'test/native/printSyntaxErrors.mjs',
    grammar,
    ...filePaths,
  ]);
  return JSON.parse(output);
}

describe.each([
  ['kotlin', listFiles('android', /\.kt$/)],
  ['swift', listFiles('ios', /\.swift$/)],
])('the %s grammar', (grammar, filePaths) => {
  test('accepts every source file', () => {
    expect(findSyntaxErrors(grammar, filePaths)).toEqual([]);
  });

  test('rejects a file in another language', () => {
    expect(findSyntaxErrors(grammar, ['ios/Podfile'])).not.toEqual([]);
  });
});

test.each([
  ...listFiles('android', /\.xml$/),
  ...listFiles('ios', /\.(storyboard|xcscheme)$/),
])('%s is well-formed XML', filePath => {
  expect(() => readXml(filePath)).not.toThrow();
});

test.each(listFiles('ios', /\.(plist|entitlements|xcprivacy)$/))(
  '%s is a property list',
  filePath => {
    expect(readXml(filePath).documentElement.tagName).toBe('plist');
    expect(Object.keys(readPlist(filePath))).not.toEqual([]);
  },
);
