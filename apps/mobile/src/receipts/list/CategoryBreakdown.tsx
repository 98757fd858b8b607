import type { ReceiptCategory } from '@wardroom/contracts/receipts';
import {
  Column,
  getFillColorName,
  MAX_COMPACT_FONT_SCALE,
  radius,
  Row,
  spacing,
  Text,
  useColors,
} from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Subtotal } from '../../database/receipts/subtotal-record';
import { CATEGORY_TILES } from '../CategoryTile';

interface CategoryBreakdownProps {
  /** Of one month and one currency. */
  subtotals: Subtotal[];
  selectedCategory: ReceiptCategory | null;
}

const BAR_HEIGHT = 6;

/** Each category's share of a total, largest first. */
export function CategoryBreakdown({
  subtotals,
  selectedCategory,
}: CategoryBreakdownProps): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  if (subtotals.length === 0) return null;

  const total = subtotals.reduce((sum, { amount }) => sum + Number(amount), 0);
  const shares = subtotals
    .map(({ category, amount }) => {
      const { tone } = CATEGORY_TILES[category];
      const fill = {
        backgroundColor: colors[getFillColorName(tone)],
        opacity: !selectedCategory || selectedCategory === category ? 1 : 0.25,
      };
      return { category, fill, percent: (100 * Number(amount)) / total };
    })
    .sort((first, second) => second.percent - first.percent);

  return (
    <Column gap="md">
      <Row aria-hidden style={styles.bar}>
        {shares.map(({ category, fill, percent }) => (
          <View key={category} style={[styles.mark, fill, { flexGrow: percent }]} />
        ))}
      </Row>
      <Row style={styles.legend}>
        {shares.map(({ category, fill, percent }) => (
          <Row key={category} gap="sm">
            <View style={[styles.mark, fill]} />
            <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {t('receipts.summary.share', {
                category: t(`receipts.categories.${category}`),
                percent: percent < 1 ? '<1' : Math.round(percent),
              })}
            </Text>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 3 },
  mark: { width: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: radius.full },
  legend: { flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
});
