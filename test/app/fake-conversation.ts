import { randomUUID } from 'node:crypto';

/** One conversation on the fake chat server. Each change is also sent to its members' sockets. */
export class FakeConversation {
  id = randomUUID();
  kind = 'direct';
  name = null;
  avatarId = null;
  sendPermission = 'allowed';
  preferences = { mutedUntil: null, isPinned: false, archivedThrough: null };
  joinedAt = '2020-01-01T00:00:00.000Z';
  /** How far the server's clock is ahead of the phone's. */
  clockOffsetMs = 0;
  sequence = 0;
  messages = [];
  hiddenCopies = [];
  lastReadAtByUserId = new Map();

  constructor(fields, sendToUser) {
    Object.assign(this, fields, { sendToUser });
  }

  addMessage(sender, body, fields = {}) {
    const previousMs = Date.parse(this.messages.at(-1)?.createdAt ?? this.joinedAt);
    const message = {
      id: randomUUID(),
      conversationId: this.id,
      senderId: sender.id,
      senderType: 'user',
      clientId: randomUUID(),
      body,
      attachment: null,
      state: 'sent',
      createdAt: new Date(Math.max(Date.now() + this.clockOffsetMs, previousMs + 1)).toISOString(),
      sequence: ++this.sequence,
      ...fields,
    };
    this.messages.push(message);
    this.sendToMembers({ type: 'message.new', message });
    return message;
  }

  /** Adds "message 1" to "message <count>", and returns those bodies. */
  addMessages(sender, count) {
    return Array.from(
      { length: count },
      (_, index) => this.addMessage(sender, `message ${index + 1}`).body,
    );
  }

  deleteMessage(messageId) {
    const message = Object.assign(this.getMessage(messageId), this.createTombstone('deleted'));
    this.sendToMembers({ type: 'message.deleted', message });
    return message;
  }

  hideMessage(messageId, user) {
    const message = { ...this.getMessage(messageId), ...this.createTombstone('hidden') };
    this.hiddenCopies.push({ user, message });
    this.sendToUser(user.id, { type: 'message.deleted', message });
    return message;
  }

  markAsRead(messageId, user) {
    const lastReadAt = this.getMessage(messageId).createdAt;
    this.lastReadAtByUserId.set(user.id, lastReadAt);
    this.sendToUser(user.id, { type: 'conversation.read', conversationId: this.id, lastReadAt });
  }

  updateDetails(fields) {
    const recipients = this.members;
    Object.assign(this, fields);
    for (const { id } of recipients)
      this.sendToUser(id, { type: 'conversation.updated', conversationId: this.id });
  }

  listMessages(user) {
    const hiddenMessages = this.hiddenCopies
      .filter(copy => copy.user === user)
      .map(copy => copy.message);
    return this.messages
      .filter(({ createdAt }) => createdAt > this.joinedAt)
      .map(message => hiddenMessages.find(({ id }) => id === message.id) ?? { ...message });
  }

  getSnapshot(user) {
    const { id, kind, name, sendPermission, sequence, joinedAt } = this;
    const messages = this.listMessages(user).filter(({ state }) => state !== 'hidden');
    const lastReadAt = this.lastReadAtByUserId.get(user.id) ?? joinedAt;
    const unreadMessages = messages.filter(
      ({ state, senderId, createdAt }) =>
        state === 'sent' && senderId !== user.id && createdAt > lastReadAt,
    );
    return {
      id,
      kind,
      name,
      sendPermission,
      sequence,
      joinedAt,
      lastReadAt,
      avatarId: this.avatarId,
      ...this.preferences,
      members: this.members.map(member => ({ ...member, role: 'member' })),
      lastMessage: messages.at(-1) ?? null,
      lastMessageSender: null,
      lastMessageAt: messages.at(-1)?.createdAt ?? joinedAt,
      unreadCount: unreadMessages.length,
    };
  }

  getMessage(messageId) {
    return this.messages.find(({ id }) => id === messageId);
  }

  createTombstone(state) {
    return { state, body: '', attachment: null, sequence: ++this.sequence };
  }

  sendToMembers(event) {
    for (const { id } of this.members) this.sendToUser(id, event);
  }
}
