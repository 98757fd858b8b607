import { ACTION_TRANSITIONS, type ComputerAction } from '@wardroom/contracts/computers';
import { Banner, Text } from '@wardroom/design';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../account/use-account';
import { describeAction, describeFailure, isRecentFailure } from '../actions/describe-action';
import { formatElapsedTime } from '../format';
import { useElapsedMs } from '../server-time';

interface LastActionBannerProps {
  action: ComputerAction;
}

/** Describes an action that is pending or has recently failed. */
export function LastActionBanner({ action }: LastActionBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const userId = useAccount().id;
  const elapsedMs = useElapsedMs(action.startedAt);

  if (isRecentFailure(action, elapsedMs)) {
    return (
      <Banner
        tone="danger"
        icon={TriangleAlert}
        title={describeAction(action, userId)}
        message={describeFailure(action)}
      />
    );
  }
  if (action.outcome !== 'pending') return null;
  return (
    <Banner
      tone="warning"
      icon="spinner"
      title={t(`computers.states.${ACTION_TRANSITIONS[action.kind].during}`)}
      message={t('computers.detail.waiting')}
      trailing={
        // Hidden from screen readers, because the banner would announce every second.
        <Text aria-hidden variant="caption" weight="semibold" color="warning" isTabular>
          {formatElapsedTime(elapsedMs)}
        </Text>
      }
    />
  );
}
