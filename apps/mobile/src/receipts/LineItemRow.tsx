import { applyCurrencyScale, type LineItem } from '@wardroom/contracts/receipts';
import { Row, spacing, Text } from '@wardroom/design';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

interface LineItemRowProps {
  item: LineItem;
  currency: string;
}

/** At the default text size. The amount moves below a description that would be narrower. */
const MIN_DESCRIPTION_WIDTH = 80;

export function LineItemRow({ item, currency }: LineItemRowProps): ReactElement {
  const flexBasis = MIN_DESCRIPTION_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row align="flex-start" justify="flex-end" style={styles.row}>
      <Text color="muted" isTabular>{`${item.quantity} ×`}</Text>
      <Text style={[styles.description, { flexBasis }]}>{item.description}</Text>
      <Text isTabular>{applyCurrencyScale(item.amount, currency)}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', columnGap: spacing.md, paddingVertical: spacing.md },
  description: { flexGrow: 1, flexShrink: 1 },
});
