// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { phoneServices } from './src/services/phone';
import { startApp } from './src/startApp';
import './global.css';

// Started at load, because a notification button runs this file with no screen mounted.
const app = startApp(phoneServices);

const PhoneApp = () => <App app={app} />;

AppRegistry.registerComponent(appName, () => PhoneApp);
