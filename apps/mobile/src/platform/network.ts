import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

/** Says whether the device thinks that it has a network, at first and at each change. */
export function watchNetwork(listener: (connected: boolean) => void): void {
  const tell = ({ isConnected }: NetworkState): void => listener(isConnected !== false);
  getNetworkStateAsync().then(tell, () => undefined);
  addNetworkStateListener(tell);
}
