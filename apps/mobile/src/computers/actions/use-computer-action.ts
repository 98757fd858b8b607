import { runComputerActionEndpoint, type ActionCommand } from '@wardroom/contracts/computers';
import { useShowToast } from '@wardroom/design';
import { useTranslation } from 'react-i18next';
import { isOutcomeUnknown } from '../../api/api-error';
import { getErrorMessage } from '../../i18n/error-message';
import { requestPermissionOnce } from '../../notifications/permission';
import { useServices } from '../../services/context';
import { useComputerMutation, type ComputerMutation } from '../use-computer';
import { formatActionOutcome } from './action-text';

/** Reports a failure in a toast, because the user may have left the confirmation by then. */
export function useComputerAction(computerId: string): ComputerMutation<ActionCommand> {
  const { t } = useTranslation();
  const services = useServices();
  const { playHaptic, reportError } = services.capabilities;
  const showToast = useShowToast();

  function showFailure(message: string): void {
    playHaptic('error');
    showToast(message, 'danger');
  }

  return useComputerMutation(
    (api, action) => api.request(runComputerActionEndpoint, { params: { computerId, action } }),
    {
      onSuccess({ name, lastAction }) {
        // The provider's reason appears on the computer's card and on its detail screen.
        if (lastAction?.outcome === 'failed')
          return showFailure(formatActionOutcome(lastAction, name));
        playHaptic('success');
        requestPermissionOnce(services).catch(reportError);
      },
      onError(error) {
        showFailure(
          isOutcomeUnknown(error) ? t('computers.outcomeUnknown') : getErrorMessage(error),
        );
      },
    },
  );
}
