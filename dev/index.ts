import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';
import App from '../src/app/App';
import type * as DeviceServices from '../src/app/createDeviceServices';
import DemoAccountPicker from './DemoAccountPicker';
import { applyPreviewStyles } from './preview/applyPreviewStyles';
import { createPreviewServices } from './preview/createPreviewServices';
import { prepareBarcodeReader } from './preview/prepareBarcodeReader';

function createDevelopmentBuildServices() {
  // Loaded only on a device: in a browser, importing expo-notifications logs a warning.
  const {
    createDeviceServices,
  }: typeof DeviceServices = require('../src/app/createDeviceServices');
  // The API runs on the computer that serves the bundle.
  const bundleHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return createDeviceServices(`http://${bundleHost}:3000`);
}

const services = Platform.OS === 'web' ? createPreviewServices() : createDevelopmentBuildServices();
if (Platform.OS === 'web') {
  applyPreviewStyles();
  void prepareBarcodeReader();
}

registerRootComponent(() => createElement(App, { services }, createElement(DemoAccountPicker)));
