/**
 * The browser applies classes as CSS. These tests cover the phone's path, which
 * compiles them to styles.
 */
import { execFileSync } from 'node:child_process';
import { screen } from '@testing-library/react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { pressControl, renderApp } from '../support/renderApp';
import { launchWithHistory } from '../support/userData';

const COMPILER_OPTIONS = { inlineRem: 16 };

const css = execFileSync(
  process.execPath,
  [
    require.resolve('tailwindcss/lib/cli.js'),
    '--input=global.css',
    '--no-autoprefixer',
  ],
  {
    env: { ...process.env, NATIVEWIND_OS: 'ios' },
    encoding: 'utf8',
    stdio: 'pipe',
  },
);

test('every class in the app has a native equivalent', () => {
  const { rules } = cssToReactNativeRuntime(css, COMPILER_OPTIONS);
  // Tailwind also takes ordinary words in the source, such as "table", for classes.
  const isWrittenAsClass = name =>
    name.includes('-') && name !== 'tabular-nums';
  const unsupportedNames = Object.keys(rules).filter(
    name => rules[name].warnings?.length > 0,
  );
  expect(unsupportedNames.filter(isWrittenAsClass)).toEqual([]);
});

test('classes and inline styles merge on every tab', async () => {
  setupAllComponents();
  registerCSS(css, COMPILER_OPTIONS);
  const logSpy = jest.spyOn(console, 'log');
  const phone = await launchWithHistory('demo');
  await renderApp(phone);
  await pressControl(phone, 'Start');
  for (const tabName of ['Habits', 'Stats', 'Insights', 'Timer']) {
    await pressControl(phone, tabName, 'tab');
  }
  expect(screen.getByRole('timer')).toHaveStyle({
    fontFamily: 'RedditSans-Bold',
    fontVariant: ['tabular-nums'],
  });
  expect(screen.getByRole('button', { name: 'Settings' })).toHaveStyle({
    width: 44,
    height: 44,
  });
  // NativeWind logs a warning when a class change forces it to remount a view.
  expect(logSpy).not.toHaveBeenCalled();
});
