// npm runs this for `npm pack` and for an install from a git URL. It also runs it after a
// checkout's own `npm install`, which packs nothing and must work on any Node.
import { launch } from './launch.js';

const { npm_command: command = '', npm_config_local_prefix: installingIn } = process.env;
const isOwnInstall = ['ci', 'install'].includes(command) && installingIn === process.cwd();

if (!isOwnInstall) await launch('scripts/build/package.ts', []);
