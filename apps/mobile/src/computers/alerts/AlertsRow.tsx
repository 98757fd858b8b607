import { canControlComputers, silenceComputerEndpoint } from '@wardroom/contracts/computers';
import { SwitchRow } from '@wardroom/design';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowError } from '../../shell/use-show-error';
import { useComputerMutation, type ComputerAccess } from '../use-computer';

/** Silences one computer for the whole team. */
export function AlertsRow({ access }: { access: ComputerAccess }): ReactElement {
  const { computer, role } = access;
  const { t } = useTranslation();
  const showError = useShowError();
  const mutation = useComputerMutation(
    (api, isSilenced: boolean) =>
      api.request(silenceComputerEndpoint, {
        params: { computerId: computer.id },
        body: { isSilenced },
      }),
    {
      onError(error, isSilenced) {
        // When only the response was lost, the event has already changed the switch.
        if (computer.isSilenced !== isSilenced) showError(error);
      },
    },
  );
  const isSilenced = mutation.isPending ? mutation.variables : computer.isSilenced;
  return (
    <SwitchRow
      icon={isSilenced ? BellOff : Bell}
      tone={isSilenced ? 'muted' : 'danger'}
      title={t('alerts.switch.title')}
      subtitle={t(isSilenced ? 'alerts.switch.off' : 'alerts.switch.on')}
      isOn={!isSilenced}
      isDisabled={mutation.isPending || !canControlComputers(role)}
      onChange={isOn => mutation.mutate(!isOn)}
    />
  );
}
