import {
  requestStartEndpoint,
  reserveComputerEndpoint,
  type ReservationInput,
} from '@wardroom/contracts/computers';
import { useShowToast } from '@wardroom/design';
import { useTranslation } from 'react-i18next';
import { requestPermissionOnce } from '../../notifications/permission';
import { useServices } from '../../services/context';
import { useComputerMutation, type ComputerMutation } from '../use-computer';

/** `request` asks for the computer to be started, and reserves it once it runs. */
export type ReservationPurpose = 'reserve' | 'request';

export function useSubmitReservation(
  purpose: ReservationPurpose,
  computerId: string,
): ComputerMutation<ReservationInput & { id: string }> {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useShowToast();
  return useComputerMutation(
    (api, { id, ...body }) =>
      purpose === 'reserve'
        ? api.request(reserveComputerEndpoint, { params: { computerId, reservationId: id }, body })
        : api.request(requestStartEndpoint, { params: { computerId, requestId: id }, body }),
    {
      onSuccess() {
        showToast(t(`reservations.${purpose}.done`));
        requestPermissionOnce(services).catch(services.capabilities.reportError);
      },
    },
  );
}
