import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/** expo-task-manager always declares this mode, and Apple's review refuses one that is not used. */
const withNoBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    const modes = mod.modResults.UIBackgroundModes as string[];
    mod.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return mod;
  });

export default withNoBackgroundFetch;
