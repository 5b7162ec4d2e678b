import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import type { Network } from "./types";

export const network: Network = {
  subscribe(listener) {
    let isInitialStateStale = false;

    function reportState({ isConnected }: NetworkState): void {
      isInitialStateStale = true;
      // An unknown state counts as connected, so that it never disables Start.
      listener(isConnected !== false);
    }

    const subscription = addNetworkStateListener(reportState);
    void getNetworkStateAsync()
      .catch(() => ({}))
      .then((state) => {
        if (!isInitialStateStale) reportState(state);
      });
    return () => {
      isInitialStateStale = true;
      subscription.remove();
    };
  },
};
