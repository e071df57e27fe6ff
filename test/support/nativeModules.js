/**
 * Resets the module registry to `platform`, with `nativeModules` installed by name.
 * A library that is required afterwards runs its own JavaScript over these mocks.
 */
export function installNativeModules(platform, nativeModules) {
  jest.resetModules();
  const { NativeModules, Platform } = require('react-native');
  Platform.OS = platform;
  Object.assign(NativeModules, nativeModules);
}

export const EVENT_EMITTER_METHODS = { addListener() {}, removeListeners() {} };
