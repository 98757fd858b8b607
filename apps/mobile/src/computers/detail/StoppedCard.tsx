import { MINUTE_MS } from '@wardroom/contracts/common';
import type { ActivityEntry, Computer } from '@wardroom/contracts/computers';
import { Card, IconTile, MediaObject, Text } from '@wardroom/design';
import Power from 'lucide-react-native/icons/power';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../account/use-account';
import { formatClockTime, formatRelativeDay, getDayOffset } from '../../i18n/format-time';
import { getActivityContent } from '../activity/ActivityRow';
import { useActivity } from '../activity/use-activity';
import { useServerNow } from '../server-time';

/** The action or external change that stopped the computer at `stoppedAt`. */
function findStopEntry(activity: ActivityEntry[], stoppedAt: string): ActivityEntry | undefined {
  return activity.find(entry =>
    entry.type === 'action'
      ? entry.outcome === 'succeeded' && entry.finishedAt === stoppedAt
      : entry.type === 'external' && entry.kind === 'stopped' && entry.observedAt === stoppedAt,
  );
}

/** Since when a computer has been off, and who stopped it. */
export function StoppedCard({ computer }: { computer: Computer }): ReactElement {
  const { id, stateChangedAt, lastAction } = computer;
  const { t } = useTranslation();
  const userId = useAccount().id;
  const nowMs = useServerNow(MINUTE_MS);
  const activity = useActivity(id).data ?? [];

  function getTexts(): { title: string; subtitle: string } {
    if (!stateChangedAt) return t('computers.detail.offUnknown', { returnObjects: true });
    const timeMs = Date.parse(stateChangedAt);
    const time = formatClockTime(timeMs);
    const isToday = getDayOffset(timeMs, nowMs) === 0;
    const since = isToday ? time : formatRelativeDay(timeMs, nowMs);
    const entry = findStopEntry(
      lastAction ? [{ type: 'action', ...lastAction }, ...activity] : activity,
      stateChangedAt,
    );
    const description = entry
      ? getActivityContent(entry, userId, nowMs).title
      : t('computers.detail.seenOff');
    return {
      title: t('computers.detail.offSince', { since }),
      subtitle: isToday ? description : t('computers.detail.stoppedAt', { description, time }),
    };
  }

  const { title, subtitle } = getTexts();
  return (
    <Card accessible>
      <MediaObject gap="md" leading={<IconTile icon={Power} tone="muted" size={48} />}>
        <Text variant="title">{title}</Text>
        <Text variant="caption" color="muted">
          {subtitle}
        </Text>
      </MediaObject>
    </Card>
  );
}
