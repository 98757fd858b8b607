import { MINUTE_MS } from '@wardroom/contracts/common';
import { canControlComputers, type Reservation } from '@wardroom/contracts/computers';
import { Banner, TextButton } from '@wardroom/design';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkX from 'lucide-react-native/icons/bookmark-x';
import Hand from 'lucide-react-native/icons/hand';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getDisplayName } from '../../account/display-name';
import { useAccount } from '../../account/use-account';
import { formatRelativeTime } from '../../i18n/format-time';
import { ConfirmMutationSheet } from '../../shell/ConfirmMutationSheet';
import { formatActor, formatRequestTerms } from '../format';
import { useServerNow } from '../server-time';
import type { ComputerAccess } from '../use-computer';
import { useCancelStartRequest, useEndReservation } from './use-reservations';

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

/** On the detail screen: the reservation and the pending start request, for whoever may end them. */
export function ReservationBanners({
  access: { computer, role },
}: {
  access: ComputerAccess;
}): ReactElement {
  const { t } = useTranslation();
  const userId = useAccount().id;
  const cancelRequest = useCancelStartRequest(computer.id);
  const { reservation, startRequest } = computer;
  const isAdmin = canControlComputers(role);
  const isRequester = startRequest?.requester.id === userId;

  return (
    <>
      {reservation && (
        <ReservationBanner
          key={reservation.id}
          reservation={reservation}
          trailing={
            (isAdmin || reservation.holder.id === userId) && (
              <EndButton computerId={computer.id} reservation={reservation} />
            )
          }
        />
      )}
      {startRequest && (
        <Banner
          tone="accent"
          icon={cancelRequest.isPending ? 'spinner' : Hand}
          title={t('reservations.request.summary', {
            name: formatActor(startRequest.requester, userId),
          })}
          message={formatRequestTerms(startRequest)}
          trailing={
            (isAdmin || isRequester) && (
              <TextButton
                label={t(
                  isRequester ? 'reservations.request.withdraw' : 'reservations.request.decline',
                )}
                isDisabled={cancelRequest.isPending}
                onPress={() => cancelRequest.mutate(startRequest.id)}
              />
            )
          }
        />
      )}
    </>
  );
}

function EndButton({
  computerId,
  reservation: { id, holder },
}: {
  computerId: string;
  reservation: Reservation;
}): ReactElement {
  const { t } = useTranslation();
  const isHolder = useAccount().id === holder.id;
  const mutation = useEndReservation(computerId);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <TextButton
        tone="accentSecondary"
        label={t('reservations.end.label')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmMutationSheet
        isOpen={isConfirming}
        icon={BookmarkX}
        title={
          isHolder
            ? t('reservations.end.ownTitle')
            : t('reservations.end.title', { name: getDisplayName(holder) })
        }
        message={t(isHolder ? 'reservations.end.ownMessage' : 'reservations.end.message')}
        confirmLabel={t('reservations.end.confirm')}
        mutation={mutation}
        onConfirm={() => mutation.mutate(id)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
