import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';
import { createStore } from '../../state/store';
import type { Network } from '../network';
import { openWebSocket } from '../open-web-socket';

export function createNetwork(): Network {
  // On iOS, NetInfo's reachability check polls a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const isOnline = createStore(true);
  // `isConnected` is null while the state is unknown.
  NetInfo.addEventListener(({ isConnected }) => isOnline.setValue(isConnected !== false));
  return { isOnline, httpAdapter: axios.getAdapter('xhr'), openSocket: openWebSocket };
}
