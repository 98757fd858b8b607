import { Card, Column, radius, Row, Skeleton, SkeletonRows, spacing } from '@wardroom/design';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

const BAR_HEIGHTS = [40, 64, 48, 88, 72, 56];
const PILL_WIDTHS = [46, 70, 66, 84, 84];

export function ReceiptsSkeleton(): ReactElement {
  return (
    <>
      <Card>
        <Column gap="md">
          <Skeleton width="30%" />
          <Skeleton width="45%" height={30} />
          <Skeleton width="40%" />
          <Row gap="md" align="flex-end">
            {BAR_HEIGHTS.map(height => (
              <Column key={height} gap="sm" align="center" isFlexible>
                <Skeleton height={height} borderRadius={spacing.sm} />
                <Skeleton width="50%" />
              </Column>
            ))}
          </Row>
        </Column>
      </Card>
      <Row gap="sm">
        {PILL_WIDTHS.map((width, index) => (
          <Skeleton key={index} width={width} height={34} borderRadius={radius.full} />
        ))}
      </Row>
      <Column style={styles.monthHeader}>
        <Skeleton width="30%" />
      </Column>
      <Card style={styles.rows}>
        <SkeletonRows />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  monthHeader: { paddingTop: spacing.md, paddingHorizontal: spacing.xs },
  rows: { paddingVertical: 0 },
});
