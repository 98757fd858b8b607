import { MINUTE_MS } from '@wardroom/contracts/common';
import type { Computer, ComputerAction } from '@wardroom/contracts/computers';
import { Banner, Text, TextButton } from '@wardroom/design';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '../actions/describe-action';
import { useRecheckComputer } from '../actions/use-recheck-computer';
import { formatElapsedTime } from '../format';
import { useElapsedMs } from '../use-computer-cache';

interface StateBannerProps {
  computer: Computer;
  canRecheck: boolean;
}

/** After this long, a failure appears only in the activity list. */
const FAILURE_BANNER_DURATION_MS = 10 * MINUTE_MS;

/** Explains an error state, a transition or a recent failure. */
export function StateBanner({ computer, canRecheck }: StateBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const recheck = useRecheckComputer(computer.id);
  const { state, errorReason, lastAction } = computer;

  if (errorReason) {
    return (
      <Banner
        tone="danger"
        icon={recheck.isPending ? 'spinner' : TriangleAlert}
        message={t(`computers.errorReasons.${errorReason}`)}
        trailing={
          canRecheck && (
            <TextButton
              tone="danger"
              label={t('computers.detail.recheck')}
              isDisabled={recheck.isPending}
              onPress={recheck.mutate}
            />
          )
        }
      />
    );
  }
  if (lastAction?.outcome === 'pending') {
    return (
      <Banner
        tone="warning"
        icon="spinner"
        title={t(`computers.states.${state}`)}
        message={t('computers.detail.waiting')}
        trailing={<ElapsedTime action={lastAction} />}
      />
    );
  }
  return lastAction?.outcome === 'failed' ? (
    <FailureBanner name={computer.name} action={lastAction} />
  ) : null;
}

function ElapsedTime({ action }: { action: ComputerAction }): ReactElement {
  // Hidden from screen readers, because the banner would announce every second.
  return (
    <Text aria-hidden variant="caption" weight="semibold" color="warning" isTabular>
      {formatElapsedTime(useElapsedMs(action.startedAt))}
    </Text>
  );
}

function FailureBanner({
  name,
  action,
}: {
  name: string;
  action: ComputerAction;
}): ReactElement | null {
  const { t } = useTranslation();
  if (useElapsedMs(action.startedAt) > FAILURE_BANNER_DURATION_MS) return null;
  return (
    <Banner
      tone="danger"
      icon={TriangleAlert}
      title={t(`computers.actions.${action.kind}.failed`, { name })}
      message={describeFailure(action)}
    />
  );
}
