import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/app/App';
import { createProductionServices } from '@/services/createProductionServices';

void SplashScreen.preventAutoHideAsync();

const services = createProductionServices();

registerRootComponent(() => createElement(App, { services }));
