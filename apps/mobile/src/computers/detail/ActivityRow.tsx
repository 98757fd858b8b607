import { MINUTE_MS } from '@wardroom/contracts/common';
import type {
  ActionKind,
  ActivityEntry,
  ComputerAction,
  ExternalChangeKind,
} from '@wardroom/contracts/computers';
import { ListRow, Text, type IconGlyph, type Tone } from '@wardroom/design';
import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import ServerOff from 'lucide-react-native/icons/server-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../account/use-account';
import { formatTimeOrDay } from '../../i18n/format-time';
import { ACTION_ICONS } from '../actions/action-appearance';
import { describeAction, describeFailure } from '../actions/describe-action';
import { useServerNow } from '../server-time';

interface ActivityRowProps {
  entry: ActivityEntry;
}

const SUCCESS_TONES: Record<ActionKind, Tone> = {
  start: 'success',
  restart: 'accent',
  stop: 'muted',
};

const EXTERNAL_APPEARANCES: Record<ExternalChangeKind, { icon: IconGlyph; tone: Tone }> = {
  started: { icon: ACTION_ICONS.start, tone: SUCCESS_TONES.start },
  stopped: { icon: ACTION_ICONS.stop, tone: SUCCESS_TONES.stop },
  restarted: { icon: ACTION_ICONS.restart, tone: SUCCESS_TONES.restart },
  paused: { icon: Pause, tone: 'warning' },
  unknown: { icon: TriangleAlert, tone: 'danger' },
  node_offline: { icon: ServerOff, tone: 'danger' },
  recovered: { icon: Check, tone: 'success' },
};

function getActionTone({ kind, outcome }: ComputerAction): Tone {
  if (outcome === 'succeeded') return SUCCESS_TONES[kind];
  return outcome === 'pending' ? 'warning' : 'danger';
}

export function ActivityRow({ entry }: ActivityRowProps): ReactElement | null {
  const { t } = useTranslation();
  const userId = useAccount().id;
  const nowMs = useServerNow(MINUTE_MS);
  if (entry.type === 'event') return null;
  const isPending = entry.type === 'action' && entry.outcome === 'pending';
  const timeMs = Date.parse(entry.type === 'action' ? entry.startedAt : entry.observedAt);
  const time = (
    <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
      {isPending ? t('computers.detail.now') : formatTimeOrDay(timeMs, nowMs)}
    </Text>
  );

  if (entry.type === 'external') {
    return (
      <ListRow
        {...EXTERNAL_APPEARANCES[entry.kind]}
        title={t(`computers.activity.external.${entry.kind}`)}
        trailing={time}
      />
    );
  }
  return (
    <ListRow
      icon={ACTION_ICONS[entry.kind]}
      tone={getActionTone(entry)}
      title={describeAction(entry, userId)}
      subtitle={describeFailure(entry)}
      trailing={time}
    />
  );
}
