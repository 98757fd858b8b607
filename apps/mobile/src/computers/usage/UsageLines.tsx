import type { ComputerUsage, DayUsage, UsageTotals } from '@wardroom/contracts/computers';
import { ListRow, Meter, spacing, Text, Touchable } from '@wardroom/design';
import { DateTime } from 'luxon';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinDetails, UNKNOWN_VALUE } from '../format';
import {
  formatCostBasis,
  formatCosts,
  formatPrice,
  formatRunningTime,
  formatTimePart,
  isObserved,
} from './usage-text';

interface UsageLineProps {
  title: string;
  subtitle: string;
  totals: UsageTotals;
  /** Its share of the largest line. 0 shows no bar. */
  percent: number;
  /** Replaces the cost. */
  trailing?: ReactNode;
}

interface ComputerLineProps {
  usage: ComputerUsage;
  percent: number;
  /** Pressing the line asks for a price. */
  needsPrice: boolean;
  onPress: () => void;
}

function UsageLine({ totals, percent, trailing, ...rowProps }: UsageLineProps): ReactElement {
  const [mainCost] = totals.costs;
  const otherCosts = totals.costs.slice(1).filter(cost => Number(cost.amount) > 0);
  const cost = (
    <Text variant="heading" align="right" isTabular color={mainCost ? 'text' : 'muted'}>
      {mainCost ? formatPrice(mainCost) : UNKNOWN_VALUE}
      {otherCosts.length > 0 && (
        <Text variant="caption" color="muted">{`\n+ ${formatCosts(otherCosts)}`}</Text>
      )}
    </Text>
  );
  return (
    <View style={percent > 0 && styles.withMeter}>
      <ListRow {...rowProps} trailing={trailing ?? cost} />
      {percent > 0 && <Meter percent={percent} />}
    </View>
  );
}

function listTimeParts({ idleMinutes, unknownMinutes }: UsageTotals): (string | null)[] {
  return [formatTimePart('idle', idleMinutes), formatTimePart('unknown', unknownMinutes)];
}

export function ComputerLine({
  usage,
  percent,
  needsPrice,
  onPress,
}: ComputerLineProps): ReactElement {
  const { t } = useTranslation();
  const priceLink = (
    <Text variant="caption" weight="semibold" color="accent">
      {t('usage.price.set')}
    </Text>
  );
  return (
    <Touchable onPress={() => onPress()}>
      <UsageLine
        title={usage.name}
        subtitle={joinDetails(
          formatCostBasis(usage),
          ...listTimeParts(usage),
          usage.isRemoved ? t('usage.removed') : null,
        )}
        totals={usage}
        percent={percent}
        trailing={needsPrice ? priceLink : undefined}
      />
    </Touchable>
  );
}

export function DayLine({ usage, percent }: { usage: DayUsage; percent: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <UsageLine
      title={DateTime.fromISO(usage.day).toLocaleString({
        weekday: 'short',
        day: 'numeric',
        month: 'short',
      })}
      subtitle={
        isObserved(usage)
          ? joinDetails(formatRunningTime(usage), ...listTimeParts(usage))
          : t('usage.notObserved')
      }
      totals={usage}
      percent={percent}
    />
  );
}

const styles = StyleSheet.create({ withMeter: { paddingBottom: spacing.md } });
