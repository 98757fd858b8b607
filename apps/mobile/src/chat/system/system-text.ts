import { systemEventSchema, type SystemEvent } from '@wardroom/contracts/chat';
import { getDisplayName } from '../../account/display-name';
import { formatClockTime, formatRelativeTime } from '../../i18n/format-time';
import { i18n } from '../../i18n/i18n';
import { findSender, type ConversationDetails } from '../local-conversation';
import type { LocalMessage } from '../local-message';

/** The event's `actorId` and `userIds`, as names. */
type Names = { actor: string; people: string };

const MAX_LISTED_NAME_COUNT = 3;

function formatEvent(event: SystemEvent, names: Names, message: LocalMessage): string {
  switch (event.kind) {
    case 'members_added':
      return i18n.t(event.actorId ? 'systemMessages.added' : 'systemMessages.joined', names);
    case 'member_removed':
      return i18n.t('systemMessages.removed', names);
    case 'member_left':
      return i18n.t('systemMessages.left', names);
    case 'ai_changed':
      if (!event.actorId) return i18n.t('chatAi.notices.alreadyOn');
      return i18n.t(`chatAi.notices.${event.isEnabled ? 'turnedOn' : 'turnedOff'}`, names);
    case 'expiry_changed':
      return event.expiryDays
        ? i18n.t('systemMessages.expiryOn', { ...names, count: event.expiryDays })
        : i18n.t('systemMessages.expiryOff', names);
    case 'group_renamed':
      return i18n.t('systemMessages.renamed', { ...names, name: event.name });
    case 'group_photo_changed':
      return i18n.t(`systemMessages.${event.hasPhoto ? 'photoChanged' : 'photoRemoved'}`, names);
    case 'computer_alert':
      return message.body;
    case 'start_requested':
      return `${names.actor}: ${message.body}`;
    case 'computer_reserved': {
      const time = formatRelativeTime(Date.parse(event.endsAt), message.createdAtMs);
      return i18n.t('systemMessages.reserved', { ...names, name: event.computerName, time });
    }
    case 'reservation_ended':
      return i18n.t('systemMessages.reservationEnded', { ...names, name: event.computerName });
    case 'stop_warning': {
      const time = formatClockTime(Date.parse(event.stopsAt));
      return i18n.t('systemMessages.stopWarning', {
        name: event.computerName,
        count: event.otherCount,
        time,
      });
    }
  }
}

function formatNameList(names: string[]): string {
  if (names.length <= 1) return names.join('');
  const listedCount = Math.min(names.length, MAX_LISTED_NAME_COUNT) - 1;
  const remainingNames = names.slice(listedCount);
  return i18n.t('systemMessages.nameList', {
    names: names.slice(0, listedCount).join(', '),
    lastName: remainingNames[0] ?? '',
    count: remainingNames.length,
  });
}

/** Undefined for an ordinary message, and for a kind that only a newer server knows. */
export function parseSystemEvent({ systemEvent }: LocalMessage): SystemEvent | undefined {
  return systemEvent && systemEventSchema.safeParse(systemEvent).data;
}

export function formatSystemMessage(
  conversation: ConversationDetails,
  message: LocalMessage,
  userId: string,
): string {
  const event = parseSystemEvent(message);
  if (!event) return message.body;

  function getName(id: string | null, position: 'subject' | 'object'): string {
    if (id === userId) return i18n.t(`systemMessages.you.${position}`);
    const profile = findSender(conversation, id);
    return profile ? getDisplayName(profile) : i18n.t(`systemMessages.someone.${position}`);
  }

  const people = (event.userIds ?? []).map((id, index) =>
    getName(id, index === 0 && !event.actorId ? 'subject' : 'object'),
  );
  const actor = getName(event.actorId, 'subject');
  return formatEvent(event, { actor, people: formatNameList(people) }, message);
}
