import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { createDeviceServices } from './deviceServices';
import { storeBillingModule } from './modules/store-billing';
import type { AppServices } from './src/services/appServices';
import { createNotificationReminders } from './src/services/notificationReminders';
import { createStoreBilling } from './src/services/storeBilling';

const services: AppServices = {
  ...createDeviceServices(),
  billing: createStoreBilling(storeBillingModule),
  reminders: createNotificationReminders(),
};

registerRootComponent(() => createElement(App, { services }));
