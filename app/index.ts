import { registerRootComponent } from 'expo';
import { App } from './App';
import { setUpPlatform } from './src/config/setUpPlatform';

setUpPlatform();
registerRootComponent(App);
