import type { Computer } from '@wardroom/contracts/computers';
import { ListRow } from '@wardroom/design';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReservationSheet } from './ReservationSheet';

/** For a computer that is free, or that the user has reserved. */
export function ReserveRow({ computer }: { computer: Computer }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { reservation } = computer;
  return (
    <>
      <ListRow
        icon={Bookmark}
        tone="accentSecondary"
        title={t(reservation ? 'reservations.change' : 'reservations.reserve.label')}
        subtitle={reservation ? undefined : t('reservations.reserve.hint')}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <ReservationSheet
        purpose="reserve"
        computer={computer}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
