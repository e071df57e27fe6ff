/** Bundles both platforms with Metro, compiles them with hermesc, and checks their modules. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const FORBIDDEN_MODULE =
  /^(dev|test|bench|scripts|node_modules\/react-native-web)\//;
const HERMESC_PATH = path.join(
  'node_modules/hermes-compiler/hermesc',
  {
    linux: 'linux64-bin/hermesc',
    darwin: 'osx-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
  }[process.platform],
);

const formatSize = filePath =>
  `${(statSync(filePath).size / 1e6).toFixed(2)} MB`;

function createBundle(platform, bundlePath) {
  const options = [
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
  ];
  execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', 'bundle', ...options],
    {
      stdio: 'inherit',
    },
  );
}

function assertReleaseModulesOnly(bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const modules = sources.map(source =>
    path.relative('.', source).replaceAll(path.sep, '/'),
  );
  if (!modules.includes('App.jsx')) {
    throw new Error(`The source map of ${bundlePath} does not list App.jsx`);
  }
  const forbiddenModules = modules.filter(name => FORBIDDEN_MODULE.test(name));
  if (forbiddenModules.length > 0) {
    throw new Error(
      `${bundlePath} contains development code: ${forbiddenModules.join(', ')}`,
    );
  }
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['android', 'ios']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  createBundle(platform, bundlePath);
  assertReleaseModulesOnly(bundlePath);
  execFileSync(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  console.log(
    `${platform}: ${formatSize(bundlePath)} source, ${formatSize(bytecodePath)} bytecode`,
  );
}
