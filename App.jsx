import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { AppToasts } from './src/components/AppToasts';
import { UnreadableDataSheet } from './src/components/UnreadableDataSheet';
import { AppContext } from './src/context/appHooks';
import { FormatProvider } from './src/context/FormatProvider';
import './src/localization/i18n';
import { Navigation } from './src/stacks/Navigation';

/** `app` is the result of `startApp(services)`. */
export const App = ({ app }) => (
  <AppContext value={app}>
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <FormatProvider>
          <StatusBar barStyle="light-content" />
          <Navigation />
          <AppToasts />
          <UnreadableDataSheet />
        </FormatProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  </AppContext>
);
