import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export interface Network {
  isOnline(): Promise<boolean>;
  onChange(listener: (online: boolean) => void): void;
}

/** Reaching the internet is not asked for: the backend may be on the local network. */
function hasNetwork(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const deviceNetwork: Network = {
  isOnline: () => getNetworkStateAsync().then(hasNetwork, () => true),
  onChange: (listener) => void addNetworkStateListener((state) => listener(hasNetwork(state))),
};
