#!/usr/bin/env node
import { isCheckout, launch } from './launch.js';

// Left to itself on a large machine, V8 lets a busy server's heap grow to four times what it holds,
// and pauses for longer than a tap takes.
const THRIFTY_HEAP = [
  '--max-semi-space-size=16',
  '--heap-growing-percent=20',
  // In so small a space, other threads cost more than they save.
  '--no-parallel-scavenge',
  // A few boards are kept, so V8 would take every board for long-lived.
  '--no-allocation-site-pretenuring',
];

const script = isCheckout ? 'scripts/cli.ts' : 'apps/server/dist/main.js';
await launch(script, process.argv.slice(2), THRIFTY_HEAP);
