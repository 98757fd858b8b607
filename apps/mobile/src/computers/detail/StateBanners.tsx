import { SECOND_MS } from '@wardroom/contracts/common';
import {
  recheckComputerEndpoint,
  type Computer,
  type ComputerAction,
} from '@wardroom/contracts/computers';
import { Banner, Text, TextButton, useShowToast } from '@wardroom/design';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../account/use-account';
import { useShowError } from '../../shell/use-show-error';
import {
  findIncompleteAction,
  formatAction,
  formatActionNote,
  hasActionFailed,
  isRecentAction,
} from '../actions/action-text';
import { formatElapsedTime } from '../format';
import { useServerNow } from '../server-time';
import { useComputerMutation } from '../use-computer';

interface StateBannersProps {
  computer: Computer;
  canRecheck: boolean;
}

/** Explains an error state, a transition, a recent failure and a provider's lock. */
export function StateBanners({ computer, canRecheck }: StateBannersProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { id: computerId, errorReason, lock } = computer;
  const action = findIncompleteAction(computer);
  const recheck = useComputerMutation(
    api => api.request(recheckComputerEndpoint, { params: { computerId } }),
    {
      onSuccess({ state }) {
        if (state === 'error') showToast(t('computers.detail.recheckUnchanged'), 'danger');
      },
      onError: useShowError(),
    },
  );

  return (
    <>
      {errorReason && (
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
      )}
      {action && <ActionBanner action={action} />}
      {lock !== null && (
        <Banner tone="muted" icon={Lock} message={t('computers.locked', { lock })} />
      )}
    </>
  );
}

function ActionBanner({ action }: { action: ComputerAction }): ReactElement | null {
  const { t } = useTranslation();
  const userId = useAccount().id;
  const nowMs = useServerNow(SECOND_MS);
  const note = formatActionNote(action);
  if (!isRecentAction(action, nowMs)) return null;

  if (action.outcome !== 'pending') {
    const hasFailed = hasActionFailed(action);
    return (
      <Banner
        tone={hasFailed ? 'danger' : 'accent'}
        icon={hasFailed ? TriangleAlert : Info}
        title={formatAction(action, userId)}
        message={note}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      icon="spinner"
      title={formatAction(action, userId)}
      message={note ? t('computers.detail.unconfirmed', { note }) : t('computers.detail.waiting')}
      trailing={
        // Hidden from screen readers, because the banner would announce every second.
        <Text aria-hidden variant="caption" weight="semibold" color="warning" isTabular>
          {formatElapsedTime(nowMs - Date.parse(action.startedAt))}
        </Text>
      }
    />
  );
}
