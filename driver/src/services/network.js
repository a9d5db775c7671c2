// Hints that the connection changed. They only prompt a request: whether the app is offline is for requests to say.
import NetInfo from '@react-native-community/netinfo';

// By default NetInfo polls a Google address to guess whether the internet is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false, useNativeReachability: false });

export function onNetworkChange(listener) {
  let last;
  return NetInfo.addEventListener(({ type, isConnected }) => {
    const state = `${type} ${isConnected}`;
    if (last !== undefined && state !== last) listener();
    last = state;
  });
}
