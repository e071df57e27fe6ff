import {
  EVENT_EMITTER_METHODS,
  installNativeModules,
} from '../support/nativeModules';

test('connectivity is reported without a reachability request', async () => {
  jest.useFakeTimers();
  const fetchSpy = jest
    .spyOn(global, 'fetch')
    .mockResolvedValue({ status: 204 });
  const getCurrentState = async () => ({ type: 'wifi', isConnected: true });
  installNativeModules('ios', {
    RNCNetInfo: { ...EVENT_EMITTER_METHODS, configure() {}, getCurrentState },
  });
  const listener = jest.fn();
  require('../../src/services/phone/network').network.subscribe(listener);
  await jest.advanceTimersByTimeAsync(120000);
  expect(listener).toHaveBeenLastCalledWith(true);
  expect(fetchSpy).not.toHaveBeenCalled();
});
