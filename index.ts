import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import App from './src/app/App';
import { createDeviceServices } from './src/app/createDeviceServices';
import { requireHttpsUrl } from './src/shared/api/requireHttpsUrl';

const services = createDeviceServices(requireHttpsUrl(process.env.EXPO_PUBLIC_API_URL));

registerRootComponent(() => createElement(App, { services }));
