import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';

/** `online` is whether the server answered the last call, which on 2G says more than the signal does. */
export const useConnection = create(() => ({ online: true, metered: true }));

export const useOnline = () => useConnection((connection) => connection.online);

export const setOnline = (online) => useConnection.setState({ online });

/** Calls `listener` whenever the server answers again after being out of reach. Returns the function that stops this. */
export const onReconnect = (listener) =>
  useConnection.subscribe((now, before) => {
    if (now.online && !before.online) listener();
  });

/** Follows the device's network, and calls `onConnected` when there is one to try. */
export function watchNetwork(onConnected) {
  // Its default probe calls a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let previous = null;
  return NetInfo.addEventListener(({ isConnected, type, details }) => {
    useConnection.setState({ metered: type === 'cellular' || Boolean(details?.isConnectionExpensive) });
    const network = `${isConnected} ${type}`;
    if (isConnected === false) setOnline(false);
    else if (previous && network !== previous) onConnected();
    previous = network;
  });
}
