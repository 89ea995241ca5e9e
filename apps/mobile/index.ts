import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App, createAppServices } from './src';

const services = createAppServices(process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(() => createElement(App, { services }));
