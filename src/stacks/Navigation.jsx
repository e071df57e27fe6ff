import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { COLORS } from '../constants/theme';
import { useApp } from '../context/appHooks';
import { ErrorScreen } from '../screens/error/ErrorScreen';
import { handleDeepLink } from '../store/linkActions';
import { clearNavigationRequest } from '../store/runtimeActions';
import { RootStack } from './RootStack';

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: COLORS.background },
};

export const Navigation = () => {
  const app = useApp();
  const navigationRef = useNavigationContainerRef();

  const openRequestedRoute = useCallback(() => {
    const request = app.runtime.getState().navigationRequest;
    if (request !== null && navigationRef.isReady()) {
      clearNavigationRequest(app);
      navigationRef.navigate(request.route, request.params, { pop: true });
    }
  }, [app, navigationRef]);

  useEffect(
    () => app.runtime.subscribe(openRequestedRoute),
    [app, openRequestedRoute],
  );

  useEffect(
    () => app.services.links.subscribe(url => handleDeepLink(app, url)),
    [app],
  );

  const hideSplash = () => app.services.splash.hide();
  const handleReady = () => {
    hideSplash();
    openRequestedRoute();
  };

  return (
    <ErrorBoundary FallbackComponent={ErrorScreen} onError={hideSplash}>
      <NavigationContainer
        ref={navigationRef}
        theme={THEME}
        documentTitle={{ enabled: false }}
        onReady={handleReady}
      >
        <RootStack />
      </NavigationContainer>
    </ErrorBoundary>
  );
};
