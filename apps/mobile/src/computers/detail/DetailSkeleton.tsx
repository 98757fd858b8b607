import { Card, Column, Skeleton, SkeletonRows } from '@wardroom/design';
import type { ReactElement } from 'react';
import { PLOT_HEIGHT } from '../chart/chart-scales';

export function DetailSkeleton(): ReactElement {
  return (
    <>
      <Card>
        <Column gap="md">
          <Skeleton width={96} />
          <Skeleton width={64} height={30} />
          <Skeleton height={PLOT_HEIGHT} />
        </Column>
      </Card>
      <Card>
        <Skeleton height={32} />
      </Card>
      <Card>
        <SkeletonRows rowCount={3} avatarSize={30} />
      </Card>
    </>
  );
}
