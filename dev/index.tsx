import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '@/app/App';

import { createBrowserServices } from './app/createBrowserServices';
import { createPhoneServices } from './app/createPhoneServices';

const services = Platform.OS === 'web' ? createBrowserServices() : createPhoneServices();

registerRootComponent(() => <App services={services} />);
