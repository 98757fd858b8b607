import { SOCKET_CLOSE_CODES, type SocketEvent } from '@wardroom/contracts/common';
import { sendFrame, type Connection } from './connection';
import { encodeFrame } from './frames';

/** The authenticated sockets of one server instance. To reach every instance, publish to a topic. */
export class ConnectionRegistry {
  readonly #connectionsByUserId = new Map<string, Connection[]>();
  readonly #disconnectedUserIds = new Set<string>();

  addConnection(connection: Connection): void {
    const { userId } = connection;
    this.#connectionsByUserId.set(userId, [...this.getConnections(userId), connection]);
  }

  removeConnection(connection: Connection): void {
    const { userId } = connection;
    this.#disconnectedUserIds.add(userId);
    const otherConnections = this.getConnections(userId).filter(other => other !== connection);
    if (otherConnections.length > 0) this.#connectionsByUserId.set(userId, otherConnections);
    else this.#connectionsByUserId.delete(userId);
  }

  getConnections(userId: string): readonly Connection[] {
    return this.#connectionsByUserId.get(userId) ?? [];
  }

  hasAnyUser(userIds: string[]): boolean {
    return userIds.some(userId => this.#connectionsByUserId.has(userId));
  }

  /** The users who have had a socket at any time since the previous call. */
  takeRecentUserIds(): string[] {
    const userIds = new Set([...this.#disconnectedUserIds, ...this.#connectionsByUserId.keys()]);
    this.#disconnectedUserIds.clear();
    return [...userIds];
  }

  sendToUsers<Event extends SocketEvent>(userIds: Iterable<string>, event: Event): void {
    const frame = encodeFrame(event);
    for (const userId of userIds) {
      for (const connection of this.getConnections(userId)) sendFrame(connection, frame);
    }
  }

  /** For when an event may have been lost: each client reconnects and then syncs. */
  closeConnections(): void {
    for (const { socket } of [...this.#connectionsByUserId.values()].flat())
      socket.close(SOCKET_CLOSE_CODES.serviceRestart);
  }
}
