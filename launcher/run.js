// Runs any script of a checkout: `node launcher/run.js scripts/test.ts lint`.
import { launch } from './launch.js';

const [script = '', ...args] = process.argv.slice(2);
await launch(script, args);
