import type { AxiosAdapter } from 'axios';
import type { ReadonlyStore } from '../state/store';

export interface SocketListeners {
  onOpen: () => void;
  onMessage: (frame: string) => void;
  onClose: (code: number | undefined) => void;
}

export interface Socket {
  send(frame: string): void;
  /** No listener is called afterwards. */
  close(): void;
}

export interface Network {
  isOnline: ReadonlyStore<boolean>;
  httpAdapter: AxiosAdapter;
  openSocket: (url: string, listeners: SocketListeners) => Socket;
}
