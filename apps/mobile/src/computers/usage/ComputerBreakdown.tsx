import type { ComputerUsage } from '@wardroom/contracts/computers';
import { ListGroup, ListRow, Text } from '@wardroom/design';
import Coins from 'lucide-react-native/icons/coins';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { i18n } from '../../i18n/i18n';
import { joinDetails } from '../format';
import { formatPrice, formatUsageTime } from './usage-text';

interface ComputerBreakdownProps {
  usage: ComputerUsage;
  /** Undefined when the user cannot set the price. */
  onEditPrice?: () => void;
}

const TIME_FIELDS = ['runningMinutes', 'idleMinutes', 'stoppedMinutes', 'unknownMinutes'] as const;

function getPriceText(
  { hourlyPrice, hasCustomPrice, isBilledWhileStopped }: ComputerUsage,
  canEdit: boolean,
): { title: string; subtitle?: string } {
  if (!hourlyPrice && canEdit) return { title: i18n.t('usage.price.set') };
  if (!hourlyPrice)
    return { title: i18n.t('usage.noPrice'), subtitle: i18n.t('usage.price.adminsOnly') };
  return {
    title: i18n.t('usage.price.perHour', { price: formatPrice(hourlyPrice) }),
    subtitle: joinDetails(
      i18n.t(hasCustomPrice ? 'usage.price.fromAdmin' : 'usage.price.fromProvider'),
      isBilledWhileStopped ? i18n.t('usage.billedWhileStopped') : null,
    ),
  };
}

export function ComputerBreakdown({ usage, onEditPrice }: ComputerBreakdownProps): ReactElement {
  const { t } = useTranslation();
  const canEdit = onEditPrice !== undefined;
  return (
    <ListGroup>
      <ListRow
        {...getPriceText(usage, canEdit)}
        icon={Coins}
        tone="warning"
        hasChevron={canEdit}
        onPress={onEditPrice}
      />
      {TIME_FIELDS.map(field => (
        <ListRow
          key={field}
          title={t(`usage.breakdown.${field}`)}
          trailing={
            <Text color="muted" isTabular>
              {formatUsageTime(usage[field])}
            </Text>
          }
        />
      ))}
    </ListGroup>
  );
}
