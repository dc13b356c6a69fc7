import { registerRootComponent } from 'expo';
import { App } from './App';
import { startCrashReports } from './src/platform/crashReports';
import { keepAppOffline } from './src/platform/offlineShell';

startCrashReports();
keepAppOffline();
registerRootComponent(App);
