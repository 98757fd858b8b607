import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@wardroom/contracts/common';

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
  expiryDays = null;
  blockedUserIds = [];
  detailsChangeCount = 0;
  sequence = 0;
  messages = [];
  hiddenCopies = [];
  lastReadAtByUserId = new Map();

  constructor(fields, sendToUser) {
    Object.assign(this, fields, { sendToUser });
  }

  getTimeMs() {
    return Date.now() + this.clockOffsetMs;
  }

  addMessage(sender, body, fields = {}) {
    const previousMs = Date.parse(this.messages.at(-1)?.createdAt ?? this.joinedAt);
    const createdAtMs = Math.max(this.getTimeMs(), previousMs + 1);
    const message = {
      id: randomUUID(),
      conversationId: this.id,
      senderId: sender.id,
      senderType: 'user',
      clientId: randomUUID(),
      body,
      attachment: null,
      state: 'sent',
      createdAt: new Date(createdAtMs).toISOString(),
      expiresAt: this.expiryDays
        ? new Date(createdAtMs + this.expiryDays * DAY_MS).toISOString()
        : undefined,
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

  editMessage(messageId, { body, mentions }) {
    const editedAt = new Date(this.getTimeMs()).toISOString();
    return this.updateMessage(messageId, { body, mentions, editedAt });
  }

  setReaction(messageId, user, emoji) {
    const { [user.id]: _previous, ...reactions } = this.getMessage(messageId).reactions ?? {};
    if (emoji) reactions[user.id] = emoji;
    return this.updateMessage(messageId, {
      reactions: Object.keys(reactions).length > 0 ? reactions : undefined,
    });
  }

  updateMessage(messageId, fields) {
    const message = Object.assign(this.getMessage(messageId), fields, {
      sequence: ++this.sequence,
    });
    for (const member of this.members) {
      if (this.findVisibleMessage(messageId, member))
        this.sendToUser(member.id, { type: 'message.updated', message });
    }
    return { ...message };
  }

  /** The server's hourly task. */
  eraseExpiredMessages() {
    for (const message of this.messages.filter(message => this.isExpired(message)))
      Object.assign(message, this.createTombstone('hidden'));
    this.updateDetails({});
  }

  /** Returns a function that restores the conversation's present messages. */
  createBackup() {
    const backup = JSON.stringify({ sequence: this.sequence, messages: this.messages });
    return () => Object.assign(this, JSON.parse(backup));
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
    for (const member of this.members) {
      const readByAllAt = this.getReadByAllAt(member);
      this.sendToUser(member.id, {
        type: 'conversation.read_by_all',
        conversationId: this.id,
        readByAllAt,
      });
    }
  }

  getReadByAllAt(user) {
    const otherMembers = this.members.filter(({ id }) => id !== user.id);
    const readTimes = otherMembers.map(
      ({ id }) => this.lastReadAtByUserId.get(id) ?? this.joinedAt,
    );
    return readTimes.sort()[0] ?? this.joinedAt;
  }

  updateDetails(fields) {
    const recipients = this.members;
    Object.assign(this, fields);
    this.detailsChangeCount += 1;
    for (const { id } of recipients)
      this.sendToUser(id, { type: 'conversation.updated', conversationId: this.id });
  }

  listMessages(user) {
    const hiddenMessages = this.hiddenCopies
      .filter(copy => copy.user === user)
      .map(copy => copy.message);
    return this.messages
      .filter(({ createdAt }) => createdAt > this.joinedAt)
      .map(message => hiddenMessages.find(({ id }) => id === message.id) ?? { ...message })
      .map(message =>
        this.isExpired(message)
          ? { ...message, ...this.createTombstone('hidden', message.sequence) }
          : message,
      );
  }

  findVisibleMessage(messageId, user) {
    return this.listMessages(user).find(({ id, state }) => id === messageId && state !== 'hidden');
  }

  isExpired({ expiresAt }) {
    return Date.parse(expiresAt) <= this.getTimeMs();
  }

  getSnapshot(user) {
    const { id, kind, name, sendPermission, sequence, joinedAt } = this;
    const messages = this.listMessages(user).filter(({ state }) => state !== 'hidden');
    const lastReadAt = this.lastReadAtByUserId.get(user.id) ?? joinedAt;
    const unreadMessages = messages.filter(
      ({ state, senderId, createdAt }) =>
        state === 'sent' &&
        ![user.id, ...this.blockedUserIds].includes(senderId) &&
        createdAt > lastReadAt,
    );
    return {
      id,
      kind,
      name,
      sendPermission,
      sequence,
      joinedAt,
      lastReadAt,
      readByAllAt: this.getReadByAllAt(user),
      expiryDays: this.expiryDays,
      blockedUserIds: this.blockedUserIds,
      detailsHash: String(this.detailsChangeCount),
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

  createTombstone(state, sequence = ++this.sequence) {
    const content = {
      body: '',
      attachment: null,
      replyToId: undefined,
      mentions: undefined,
      reactions: undefined,
      editedAt: undefined,
    };
    return { ...content, ...(state === 'hidden' && { expiresAt: undefined }), state, sequence };
  }

  sendToMembers(event) {
    for (const { id } of this.members) this.sendToUser(id, event);
  }
}
