import { realPorts } from './src/adapters/index';
import { keepAppForOffline } from './src/adapters/offline-shell';
import { start } from './src/start';

start(realPorts(process.env.EXPO_PUBLIC_SERVER_URL));
keepAppForOffline();
