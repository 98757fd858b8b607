import { MINUTE_MS } from '@wardroom/contracts/common';
import {
  getActivityTime,
  type ActivityEntry,
  type ComputerAction,
  type ComputerEventKind,
  type ExternalChangeKind,
} from '@wardroom/contracts/computers';
import { ListRow, Text, type ListRowProps } from '@wardroom/design';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkX from 'lucide-react-native/icons/bookmark-x';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import ServerOff from 'lucide-react-native/icons/server-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useAccount } from '../../account/use-account';
import { formatClockTime, formatDay, formatDayAndTime, getDayOffset } from '../../i18n/format-time';
import { i18n } from '../../i18n/i18n';
import {
  formatAction,
  formatActionNote,
  getActionCommand,
  hasActionFailed,
} from '../actions/action-text';
import { COMMAND_APPEARANCES } from '../commands';
import { formatActor } from '../format';
import { useServerNow } from '../server-time';

interface ActivityRowProps {
  entry: ActivityEntry;
  isUnderDayHeader?: boolean;
}

type RowContent = Pick<ListRowProps, 'title' | 'subtitle'> & { tile: Tile };
type Tile = Pick<ListRowProps, 'icon' | 'tone'>;

const TILES: Record<ExternalChangeKind | ComputerEventKind, Tile> = {
  started: COMMAND_APPEARANCES.start,
  stopped: COMMAND_APPEARANCES.stop,
  restarted: COMMAND_APPEARANCES.restart,
  paused: { icon: Pause, tone: 'warning' },
  unknown: { icon: TriangleAlert, tone: 'danger' },
  node_offline: { icon: ServerOff, tone: 'danger' },
  recovered: { icon: Check, tone: 'success' },
  silenced: { icon: BellOff, tone: 'muted' },
  unsilenced: { icon: Bell, tone: 'muted' },
  reserved: { icon: Bookmark, tone: 'accentSecondary' },
  reservation_ended: { icon: BookmarkX, tone: 'muted' },
  schedule_changed: { icon: CalendarClock, tone: 'success' },
  schedule_removed: { icon: CalendarX, tone: 'muted' },
  start_skipped: { icon: CalendarX, tone: 'warning' },
  stop_skipped: { icon: CalendarX, tone: 'warning' },
  stop_postponed: { icon: CalendarClock, tone: 'accentSecondary' },
};

function getActionTile(action: ComputerAction): Tile {
  const { icon, tone } = COMMAND_APPEARANCES[getActionCommand(action)];
  if (hasActionFailed(action)) return { icon, tone: 'danger' };
  return { icon, tone: action.outcome === 'pending' ? 'warning' : tone };
}

export function getActivityContent(
  entry: ActivityEntry,
  userId: string,
  nowMs: number,
): RowContent {
  if (entry.type === 'action')
    return {
      tile: getActionTile(entry),
      title: formatAction(entry, userId),
      subtitle: formatActionNote(entry),
    };

  const tile = TILES[entry.kind];
  if (entry.type === 'event')
    return {
      tile,
      title: i18n.t(`computers.activity.events.${entry.kind}`, {
        actor: formatActor(entry.actor, userId),
      }),
    };
  if (!entry.lateAction)
    return { tile, title: i18n.t(`computers.activity.external.${entry.kind}`) };
  return {
    tile,
    title: i18n.t(`computers.outcomes.${entry.lateAction.kind}.late`),
    subtitle: i18n.t('computers.activity.withTime', {
      description: formatAction(entry.lateAction, userId),
      time: formatDayAndTime(Date.parse(entry.lateAction.startedAt), nowMs),
    }),
  };
}

export function ActivityRow({ entry, isUnderDayHeader }: ActivityRowProps): ReactElement {
  const nowMs = useServerNow(MINUTE_MS);
  const { tile, title, subtitle } = getActivityContent(entry, useAccount().id, nowMs);
  const timeMs = Date.parse(getActivityTime(entry));
  const hasDay = !isUnderDayHeader && getDayOffset(timeMs, nowMs) !== 0;
  return (
    <ListRow
      icon={tile.icon}
      tone={tile.tone}
      title={title}
      subtitle={subtitle}
      trailing={
        <Text variant="caption" color="muted" align="right" isTabular maxFontSizeMultiplier={1.3}>
          {hasDay && `${formatDay(timeMs, nowMs)}\n`}
          {formatClockTime(timeMs)}
        </Text>
      }
    />
  );
}
