import type { Computer } from '@wardroom/contracts/computers';
import { Banner, TextButton } from '@wardroom/design';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isPendingOrFailed } from '../actions/describe-action';
import { useRecheckComputer } from '../actions/use-recheck-computer';
import { LastActionBanner } from './LastActionBanner';

interface StateBannerProps {
  computer: Computer;
  canRecheck: boolean;
}

/** Explains an error state, a transition or a recent failure. */
export function StateBanner({ computer, canRecheck }: StateBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const recheck = useRecheckComputer(computer.id);
  const { errorReason, lastAction } = computer;
  if (!errorReason)
    return isPendingOrFailed(lastAction) ? <LastActionBanner action={lastAction} /> : null;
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
