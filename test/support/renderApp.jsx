import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { App } from '../../App';

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

/** Renders the whole app of a launched test phone. `onRender` is called for each React commit. */
export async function renderApp(phone, onRender = () => {}) {
  render(
    <Profiler id="app" onRender={onRender}>
      <App app={phone.app} />
    </Profiler>,
  );
  const safeAreaProvider = screen.UNSAFE_getByType('RNCSafeAreaProvider');
  fireEvent(safeAreaProvider, 'insetsChange', { nativeEvent: WINDOW_METRICS });
  // The tab navigator renders once more, shortly after it mounts.
  await act(() => phone.advanceTime(1000));
}

export async function pressControl(phone, name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await act(phone.flushEffects);
}
