import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { dependencies } from '../../package.json';

const NATIVE_PACKAGES = Object.keys(dependencies).filter(name =>
  existsSync(`node_modules/${name}/android/src`),
);

let config;

beforeAll(() => {
  config = JSON.parse(
    execFileSync(process.execPath, [
      'node_modules/react-native/cli.js',
      'config',
    ]),
  );
});

test('the React Native CLI finds both projects', () => {
  expect(config.project).toMatchObject({
    android: { mainActivity: '.MainActivity' },
    ios: { xcodeProject: { name: expect.stringMatching(/^Ripen\./) } },
  });
});

test.each(NATIVE_PACKAGES)('%s is autolinked on both platforms', name => {
  expect(config.dependencies[name].platforms).toMatchObject({
    android: { sourceDir: expect.any(String) },
    ios: { podspecPath: expect.any(String) },
  });
});
