// Builds all that the installed package ships.
import { buildPages } from './pages.ts';
import { buildServer } from './server.ts';

await Promise.all([buildPages(), buildServer()]);
