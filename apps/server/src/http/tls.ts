import { isLoopback } from '../loopback.ts';
import { faultySettings, type Settings } from '../settings.ts';

type Environment = Record<string, string | undefined>;

const GATEWAY_ADDRESSES: Environment = { solapi: 'SOLAPI_URL', nhn: 'NHN_URL' };

function staysOnThisMachine(url: string): boolean {
  const host = URL.parse(url)?.hostname ?? '';
  return isLoopback(host) || /^0\.0\.0\.0$|^\[::\]$|\.localhost$/.test(host);
}

/** A gateway on this machine is a simulator. */
function sendsToRealPhones(environment: Environment): boolean {
  const setting = GATEWAY_ADDRESSES[environment.DISPATCHER ?? ''];
  return setting !== undefined && !staysOnThisMachine(environment[setting] ?? '');
}

/**
 * Refuses settings under which a password or a child's name could cross a network in the clear, or
 * a guardian's link would not be to this server's https address.
 */
export function requireEncryptedTraffic(
  settings: Settings,
  environment: Environment = process.env,
): void {
  const { HOST, PUBLIC_URL, TLS_CERT_FILE, TLS_KEY_FILE, TRUSTED_PROXIES } = settings;
  const isExposed = !isLoopback(HOST);
  const linksToLoopback = !PUBLIC_URL || staysOnThisMachine(PUBLIC_URL);
  const isPublic = isExposed || Boolean(TRUSTED_PROXIES) || !linksToLoopback;
  const faults: string[] = [];
  if (Boolean(TLS_CERT_FILE) !== Boolean(TLS_KEY_FILE)) {
    faults.push('TLS_CERT_FILE and TLS_KEY_FILE: set both, or neither');
  }
  if (isExposed && !TLS_CERT_FILE && !TRUSTED_PROXIES) {
    faults.push(
      'HOST: listening beyond loopback needs TLS. Set TLS_CERT_FILE and TLS_KEY_FILE, ' +
        'or name the proxy that ends TLS in TRUSTED_PROXIES',
    );
  }
  const lacksHttps = isPublic && !PUBLIC_URL?.startsWith('https:');
  if (lacksHttps || (linksToLoopback && sendsToRealPhones(environment))) {
    faults.push('PUBLIC_URL: must be the https address at which phones reach this server');
  }
  if (faults.length > 0) throw faultySettings(faults);
}
