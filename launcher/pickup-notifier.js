#!/usr/bin/env node
import { isCheckout, launch } from './launch.js';

await launch(isCheckout ? 'scripts/cli.ts' : 'apps/server/dist/main.js', process.argv.slice(2));
