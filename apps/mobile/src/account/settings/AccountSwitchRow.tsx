import type { AccountSwitch } from '@wardroom/contracts/account';
import { SwitchRow, type ListRowProps } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useShowError } from '../../shell/use-show-error';
import { useAccount, useUpdateAccount } from '../use-account';

interface AccountSwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  name: AccountSwitch;
  onSaved?: (isOn: boolean) => void;
}

/** Shows the requested value while it is being saved, and the stored one again after a failure. */
export function AccountSwitchRow({
  name,
  onSaved,
  ...rowProps
}: AccountSwitchRowProps): ReactElement {
  const showError = useShowError();
  const account = useAccount();
  const updateAccount = useUpdateAccount();
  const pendingUpdate = updateAccount.isPending ? updateAccount.variables : undefined;

  function saveSwitch(isOn: boolean): void {
    if (updateAccount.isPending) return;
    updateAccount.mutate(
      { [name]: isOn },
      { onSuccess: () => onSaved?.(isOn), onError: showError },
    );
  }

  return (
    <SwitchRow {...rowProps} isOn={pendingUpdate?.[name] ?? account[name]} onChange={saveSwitch} />
  );
}
