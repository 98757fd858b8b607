import { Card, radius, Row, Skeleton, SkeletonRows } from '@wardroom/design';
import type { ReactElement } from 'react';

const FILTER_WIDTHS = [58, 94, 94];
const CARD_COUNT = 5;

export function ListSkeleton(): ReactElement {
  return (
    <>
      <Row gap="sm">
        {FILTER_WIDTHS.map((width, index) => (
          <Skeleton key={index} width={width} height={34} borderRadius={radius.full} />
        ))}
      </Row>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <SkeletonRows rowCount={1} />
          <Row justify="space-between">
            <Skeleton width="30%" height={32} />
            <Skeleton width="65%" height={32} />
          </Row>
        </Card>
      ))}
    </>
  );
}
