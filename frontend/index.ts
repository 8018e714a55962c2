import { registerRootComponent } from 'expo';
import { App } from './app/App';
import { keepAppOffline } from './src/platform/install';

registerRootComponent(App);
keepAppOffline();
