import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/App';
import { catchUpInBackground } from '@/lib/notifications/background';
import { defineBackgroundWork } from '@/services/device/background-work';
import { createDeviceServices } from '@/services/device/device-services';

const services = createDeviceServices();

// Here, since the system may start the app for this task alone, with no screen mounted.
defineBackgroundWork(() => catchUpInBackground(services));

registerRootComponent(() => createElement(App, { services }));
