import { applyCurrencyScale, type LineItem } from '@wardroom/contracts/receipts';
import { controlSize, Row, spacing, Text } from '@wardroom/design';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

interface LineItemRowProps {
  item: LineItem;
  currency: string;
}

export function LineItemRow({ item, currency }: LineItemRowProps): ReactElement {
  return (
    <Row gap="md" style={styles.row}>
      <Text color="muted" isTabular>{`${item.quantity} ×`}</Text>
      <Text style={styles.description}>{item.description}</Text>
      <Text isTabular>{applyCurrencyScale(item.amount, currency)}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: controlSize.touchTarget, paddingVertical: spacing.sm },
  description: { flex: 1 },
});
