import { SwitchRow, useShowToast } from '@wardroom/design';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowError } from '../../shell/use-show-error';
import { useAccount } from '../use-account';
import { useUpdateAccount } from '../use-update-account';

/** Shows the requested value while it is being saved, and the stored one again after a failure. */
export function DiscoverableRow(): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const showError = useShowError();
  const account = useAccount();
  const updateAccount = useUpdateAccount();
  const pendingUpdate = updateAccount.isPending ? updateAccount.variables : undefined;

  function saveDiscoverable(discoverable: boolean): void {
    if (updateAccount.isPending) return;
    const message = t(
      discoverable ? 'account.discoverable.turnedOn' : 'account.discoverable.turnedOff',
    );
    updateAccount.mutate(
      { discoverable },
      { onSuccess: () => showToast(message), onError: showError },
    );
  }

  return (
    <SwitchRow
      icon={Compass}
      tone="accent"
      title={t('account.discoverable.title')}
      isOn={pendingUpdate?.discoverable ?? account.discoverable}
      onChange={saveDiscoverable}
    />
  );
}
