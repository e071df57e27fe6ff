import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { App } from '../App';
import '../global.css';
import { startApp } from '../src/startApp';
import { createBrowserServices } from './createBrowserServices';
import { ConsentForm } from './panel/ConsentForm';
import { ControlPanel } from './panel/ControlPanel';
import { LockScreen } from './panel/LockScreen';
import './preview.css';

// Detaches inactive tabs, which is the default on a phone.
enableScreens();

const services = createBrowserServices(
  new URLSearchParams(window.location.search),
);

// End-to-end tests and benchmarks drive the stand-ins through this handle.
window.standIns = services;

// Benchmarks expose gc(), so that launch is not charged for the sample data's garbage.
window.gc?.();
performance.mark('app-launch');

createRoot(document.getElementById('app')).render(
  <>
    <App app={startApp(services)} />
    <ConsentForm services={services} />
    <LockScreen services={services} />
  </>,
);
createRoot(document.getElementById('panel')).render(
  <ControlPanel services={services} />,
);
