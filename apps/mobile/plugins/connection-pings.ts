import { withMainApplication, type ConfigPlugin } from 'expo/config-plugins';
import { insertCode } from './insert-code.ts';

const PINGING_CLIENT = `\
    com.facebook.react.modules.network.OkHttpClientProvider.setOkHttpClientFactory {
      com.facebook.react.modules.network.OkHttpClientProvider.createClientBuilder(applicationContext)
        .pingInterval(5, java.util.concurrent.TimeUnit.SECONDS)
        .build()
    }`;

/**
 * On Android a request that is given up leaves its HTTP/2 connection in the pool. After a dead spot
 * every retry would wait on that connection; a ping with no answer closes it.
 */
const withConnectionPings: ConfigPlugin = (config) =>
  withMainApplication(config, (mod) => {
    insertCode(mod.modResults, {
      tag: 'connection-pings',
      before: /^\s+loadReactNative\(this\)/,
      code: PINGING_CLIENT,
    });
    return mod;
  });

export default withConnectionPings;
