import { addEventListener, configure } from "@react-native-community/netinfo";

// NetInfo would otherwise poll a third party's server to test reachability.
configure({ reachabilityShouldRun: () => false });

export function subscribeToDeviceNetwork(listener: (isConnected: boolean) => void): () => void {
  return addEventListener(({ isConnected }) => listener(isConnected !== false));
}
