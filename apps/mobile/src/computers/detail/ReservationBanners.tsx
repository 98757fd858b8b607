import { Banner } from '@wardroom/design';
import Hand from 'lucide-react-native/icons/hand';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../account/use-account';
import { formatActor, formatRequestTerms } from '../format';
import {
  CancellationButton,
  findRequestCancellation,
  findReservationCancellation,
} from '../reservations/CancellationButton';
import { ReservationBanner } from '../reservations/ReservationBanner';
import type { ComputerAccess } from '../use-computer';

/** On the detail screen: the reservation and the pending start request. */
export function ReservationBanners({ access }: { access: ComputerAccess }): ReactElement {
  const { t } = useTranslation();
  const userId = useAccount().id;
  const { reservation, startRequest } = access.computer;
  const reservationCancellation = findReservationCancellation(access, userId);
  const requestCancellation = findRequestCancellation(access, userId);
  // The keys close an open confirmation when its subject is replaced.
  return (
    <>
      {reservation && (
        <ReservationBanner
          key={reservation.id}
          reservation={reservation}
          trailing={reservationCancellation && <CancellationButton {...reservationCancellation} />}
        />
      )}
      {startRequest && (
        <Banner
          key={startRequest.id}
          tone="accent"
          icon={Hand}
          title={t('reservations.request.summary', {
            name: formatActor(startRequest.requester, userId),
          })}
          message={formatRequestTerms(startRequest)}
          trailing={requestCancellation && <CancellationButton {...requestCancellation} />}
        />
      )}
    </>
  );
}
