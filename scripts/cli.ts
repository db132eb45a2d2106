// The command line of a checkout, which runs from the sources.
import { buildPages } from './build/pages.ts';

const [command = '', ...rest] = process.argv.slice(2);
if (['serve', 'trial'].includes(command) && !rest.includes('--help')) await buildPages();

await import('../apps/server/src/cli/main.ts');
