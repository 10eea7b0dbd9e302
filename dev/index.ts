import { registerRootComponent } from 'expo';
import { getItem, setItem } from 'expo-secure-store';
import { createElement } from 'react';

import { App } from '../src/App';
import { createDeviceDependencies } from '../src/platform/device/createDeviceDependencies';
import { createFakeBilling } from './billing.fake';

const deviceDependencies = createDeviceDependencies();
const { clock, network } = deviceDependencies;
const billing = createFakeBilling({ clock, network, storage: { getItem, setItem } });
const dependencies = { ...deviceDependencies, billing };

registerRootComponent(() => createElement(App, { dependencies }));
