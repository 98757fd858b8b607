import type { ComputerUsage, DayUsage, UsageTotals } from '@wardroom/contracts/computers';
import { Column, Meter, Row, spacing, Text, Touchable } from '@wardroom/design';
import { DateTime } from 'luxon';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { joinDetails, UNKNOWN_VALUE } from '../format';
import {
  formatCostBasis,
  formatCosts,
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

function UsageLine({ title, subtitle, totals, percent, trailing }: UsageLineProps): ReactElement {
  const otherCosts = totals.costs.slice(1).filter(cost => Number(cost.amount) > 0);
  return (
    <Column gap="sm" style={styles.line}>
      <Row gap="md">
        <Column isFlexible>
          <Text variant="heading" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        </Column>
        {trailing ?? (
          <Text
            variant="heading"
            align="right"
            isTabular
            color={totals.costs.length > 0 ? 'text' : 'muted'}
            style={styles.cost}
          >
            {formatCosts(totals.costs.slice(0, 1)) || UNKNOWN_VALUE}
            {otherCosts.length > 0 && (
              <Text variant="caption" color="muted">{`\n+ ${formatCosts(otherCosts)}`}</Text>
            )}
          </Text>
        )}
      </Row>
      {percent > 0 && <Meter percent={percent} />}
    </Column>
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

const styles = StyleSheet.create({
  line: { paddingVertical: spacing.md },
  cost: { maxWidth: '50%' },
});
