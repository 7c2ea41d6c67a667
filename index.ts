import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { AppRoot } from './src/app-root';
import { createDeviceServices } from './src/platform/create-device-services';

const services = createDeviceServices();

registerRootComponent(() => createElement(AppRoot, { services }));
