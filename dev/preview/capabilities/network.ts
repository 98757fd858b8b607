import type { Network } from '@wardroom/mobile/src/native/network';
import { openWebSocket } from '@wardroom/mobile/src/native/open-web-socket';
import axios from 'axios';
import { deviceState } from '../device-state';

const xhrAdapter = axios.getAdapter('xhr');

export const network: Network = {
  isOnline: deviceState.isOnline,
  httpAdapter: config =>
    deviceState.isOnline.getValue()
      ? xhrAdapter(config)
      : Promise.reject(new Error('airplane mode is on')),
  openSocket: openWebSocket,
};
