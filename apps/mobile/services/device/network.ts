import NetInfo from '@react-native-community/netinfo';
import type { Connectivity, OpenSocket } from '../network';

export const connectivity: Connectivity = {
  // Null means not known yet, and then a request is worth trying.
  onChange: (handler) => NetInfo.addEventListener((state) => handler(state.isConnected !== false)),
};

/** React Native's WebSocket takes headers, which the DOM's type does not know. */
type NativeWebSocket = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

export const openSocket: OpenSocket = (url, token) =>
  new (WebSocket as NativeWebSocket)(url, undefined, {
    headers: { Authorization: `Bearer ${token}` },
  });
