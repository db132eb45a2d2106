import './src/api/configure-zod';
// Before the router and its lazily loaded files: the system may start the app only to hand
// over a location, and unregisters a task that is not defined by then.
import './src/recording/start';
import './src/platform/finish-sending';
import 'expo-router/entry';
import { startServiceWorker } from './src/platform/service-worker';

startServiceWorker();
