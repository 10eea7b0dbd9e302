import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { createDeviceDependencies } from './src/platform/device/createDeviceDependencies';

const dependencies = createDeviceDependencies();

registerRootComponent(() => createElement(App, { dependencies }));
