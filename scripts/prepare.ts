// Builds what the package ships. npm runs this for `npm pack` and for an install from a git URL.
import { buildPages } from './build/pages.ts';
import { buildServer } from './build/server.ts';
import { ROOT } from './project.ts';

// It also runs after a checkout's own `npm install`, which packs nothing.
const { npm_command: command = '', npm_config_local_prefix: installingIn } = process.env;
const isOwnInstall = ['ci', 'install'].includes(command) && installingIn === ROOT;

if (!isOwnInstall) await Promise.all([buildPages(), buildServer()]);
