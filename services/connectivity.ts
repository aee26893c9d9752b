import NetInfo from '@react-native-community/netinfo';

export interface Connectivity {
  /** Calls `listener` with the current state and on each change. Returns the unsubscriber. */
  readonly subscribe: (listener: (isOnline: boolean) => void) => () => void;
}

export function createDeviceConnectivity(): Connectivity {
  // The reachability probe would contact a third-party host; `isConnected` needs no request.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
