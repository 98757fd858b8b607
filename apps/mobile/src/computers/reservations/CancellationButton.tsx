import type { PublicProfile } from '@wardroom/contracts/common';
import {
  canControlComputers,
  cancelStartRequestEndpoint,
  endReservationEndpoint,
} from '@wardroom/contracts/computers';
import { TextButton } from '@wardroom/design';
import BookmarkX from 'lucide-react-native/icons/bookmark-x';
import Hand from 'lucide-react-native/icons/hand';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getDisplayName } from '../../account/display-name';
import { ConfirmMutationSheet } from '../../shell/ConfirmMutationSheet';
import { CardButton } from '../CardButton';
import { useComputerMutation, type ComputerAccess } from '../use-computer';

interface Cancellation {
  kind: 'end' | 'revoke' | 'withdraw' | 'decline';
  computerId: string;
  /** The id of the reservation or the start request. */
  id: string;
  /** Its holder or requester. */
  user: PublicProfile;
}

interface CancellationButtonProps extends Cancellation {
  /** By default it is a banner's text button. */
  isInCard?: boolean;
}

/** Null unless the computer has a reservation that `userId` may end. */
export function findReservationCancellation(
  { computer: { id: computerId, reservation }, role }: ComputerAccess,
  userId: string,
): Cancellation | null {
  if (!reservation) return null;
  const { id, holder: user } = reservation;
  if (user.id === userId) return { kind: 'end', computerId, id, user };
  return canControlComputers(role) ? { kind: 'revoke', computerId, id, user } : null;
}

/** Null unless the computer has a start request that `userId` may withdraw or decline. */
export function findRequestCancellation(
  { computer: { id: computerId, state, startRequest }, role }: ComputerAccess,
  userId: string,
): Cancellation | null {
  if (!startRequest || state === 'starting' || state === 'running') return null;
  const { id, requester: user } = startRequest;
  if (user.id === userId) return { kind: 'withdraw', computerId, id, user };
  return canControlComputers(role) ? { kind: 'decline', computerId, id, user } : null;
}

export function CancellationButton({
  kind,
  computerId,
  id,
  user,
  isInCard,
}: CancellationButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const isReservation = kind === 'end' || kind === 'revoke';
  const mutation = useComputerMutation(api =>
    isReservation
      ? api.request(endReservationEndpoint, { params: { computerId, reservationId: id } })
      : api.request(cancelStartRequestEndpoint, { params: { computerId, requestId: id } }),
  );
  const buttonProps = {
    label: t(`reservations.${kind}.label`),
    onPress: () => setIsConfirming(true),
  };
  return (
    <>
      {isInCard ? (
        <CardButton {...buttonProps} />
      ) : (
        <TextButton {...buttonProps} tone={isReservation ? 'accentSecondary' : 'accent'} />
      )}
      <ConfirmMutationSheet
        isOpen={isConfirming}
        icon={isReservation ? BookmarkX : Hand}
        title={t(`reservations.${kind}.title`, { name: getDisplayName(user) })}
        message={t(`reservations.${kind}.message`)}
        confirmLabel={t(`reservations.${kind}.confirm`)}
        mutation={mutation}
        onConfirm={mutation.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
