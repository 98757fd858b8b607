import { Card, Row, Skeleton, SkeletonRows } from '@wardroom/design';
import type { ReactElement } from 'react';

const CARD_COUNT = 5;

export function ListSkeleton(): ReactElement[] {
  return Array.from({ length: CARD_COUNT }, (_, index) => (
    <Card key={index}>
      <SkeletonRows rowCount={1} />
      <Row justify="space-between">
        <Skeleton width="47%" height={6} />
        <Skeleton width="47%" height={6} />
      </Row>
    </Card>
  ));
}
