import { MINUTE_MS } from '@wardroom/contracts/common';
import type { Reservation } from '@wardroom/contracts/computers';
import { Banner } from '@wardroom/design';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Hand from 'lucide-react-native/icons/hand';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getDisplayName } from '../../account/display-name';
import { useAccount } from '../../account/use-account';
import { formatRelativeTime } from '../../i18n/format-time';
import { formatActor, formatRequestTerms } from '../format';
import { useServerNow } from '../server-time';
import type { ComputerAccess } from '../use-computer';
import {
  CancellationButton,
  findRequestCancellation,
  findReservationCancellation,
} from './CancellationButton';

interface ReservationBannerProps {
  reservation: Reservation;
  trailing?: ReactNode;
}

export function ReservationBanner({
  reservation: { holder, note, endsAt },
  trailing,
}: ReservationBannerProps): ReactElement {
  const { t } = useTranslation();
  const isHolder = useAccount().id === holder.id;
  const time = formatRelativeTime(Date.parse(endsAt), useServerNow(MINUTE_MS));
  return (
    <Banner
      tone="accentSecondary"
      icon={Bookmark}
      title={
        isHolder
          ? t('reservations.heldByYou', { time })
          : t('reservations.heldBy', { name: getDisplayName(holder), time })
      }
      message={note}
      trailing={trailing}
    />
  );
}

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
