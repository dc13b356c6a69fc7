import { registerRootComponent } from 'expo';
import { App } from './App';
import { startBackgroundSync } from './src/backgroundSync';
import { deviceClient } from './src/client';
import { startCrashReports } from './src/platform/crashReports';
import { keepAppOffline } from './src/platform/offlineShell';

startCrashReports();
keepAppOffline();
startBackgroundSync(deviceClient);
registerRootComponent(App);
