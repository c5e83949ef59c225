import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';
import App from '../src/app/App';
import { createDeviceServices } from '../src/app/createDeviceServices';
import DemoAccountPicker from './DemoAccountPicker';
import { createPreviewServices } from './preview/createPreviewServices';
import { prepareBarcodeReader } from './preview/prepareBarcodeReader';

// On a device, the API runs on the computer that serves the bundle.
const bundleHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
const services =
  Platform.OS === 'web'
    ? createPreviewServices()
    : createDeviceServices(`http://${bundleHost}:3000`);
if (Platform.OS === 'web') void prepareBarcodeReader();

registerRootComponent(() => createElement(App, { services }, createElement(DemoAccountPicker)));
