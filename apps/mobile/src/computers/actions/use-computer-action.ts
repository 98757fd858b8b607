import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import {
  runComputerActionEndpoint,
  type ActionKind,
  type Computer,
} from '@wardroom/contracts/computers';
import { useShowToast } from '@wardroom/design';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/api-error';
import { refreshQueries } from '../../api/query-client';
import { getErrorMessage } from '../../i18n/error-message';
import { requestPermissionOnce } from '../../notifications/permission';
import { useServices } from '../../services/context';
import { computerQueryKeys } from '../query-keys';
import { mergeComputer } from '../use-computer-list';

/** Reports a failure in a toast, because the user may have left the confirmation by then. */
export function useComputerAction(
  computerId: string,
): UseMutationResult<Computer, Error, ActionKind> {
  const { t } = useTranslation();
  const services = useServices();
  const { api, queryClient, capabilities } = services;
  const { playHaptic, reportError } = capabilities;
  const showToast = useShowToast();

  function showFailure(message: string): void {
    playHaptic('error');
    showToast(message, 'danger');
  }

  return useMutation({
    mutationFn: (action: ActionKind) =>
      api.request(runComputerActionEndpoint, { params: { computerId, action } }),
    onSuccess(computer, action) {
      mergeComputer(queryClient, computer);
      // The provider's reason appears on the computer's card and on its detail screen.
      if (computer.lastAction?.outcome === 'failed')
        return showFailure(t(`computers.actions.${action}.failed`, { name: computer.name }));
      playHaptic('success');
      requestPermissionOnce(services).catch(reportError);
    },
    onError(error) {
      const isOutcomeUnknown = hasErrorCode(error, 'network_error');
      showFailure(isOutcomeUnknown ? t('computers.outcomeUnknown') : getErrorMessage(error));
      // After a conflict or a lost response, the cached state is probably out of date.
      void refreshQueries(queryClient, computerQueryKeys.all);
    },
  });
}
