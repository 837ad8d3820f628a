import NetInfo from '@react-native-community/netinfo';

// NetInfo's own probe would call a third party. Requests to our server decide reachability.
NetInfo.configure({
  reachabilityShouldRun: () => false,
  useNativeReachability: false,
});

export function watchNetwork(
  listener: (isConnected: boolean) => void,
): () => void {
  let previousLink: string | undefined;
  return NetInfo.addEventListener(({ type, isConnected }) => {
    // NetInfo also fires on subscription and for signal strength.
    const link = `${type} ${isConnected}`;
    const hasChanged = previousLink !== undefined && link !== previousLink;
    previousLink = link;
    if (hasChanged) {
      listener(isConnected !== false);
    }
  });
}
