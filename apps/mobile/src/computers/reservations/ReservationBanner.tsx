import { MINUTE_MS } from '@wardroom/contracts/common';
import type { Reservation } from '@wardroom/contracts/computers';
import { Banner } from '@wardroom/design';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getDisplayName } from '../../account/display-name';
import { useAccount } from '../../account/use-account';
import { formatRelativeTime } from '../../i18n/format-time';
import { useServerNow } from '../server-time';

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
