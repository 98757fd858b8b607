import { Column, Meter, Row, Text } from '@wardroom/design';
import type { ReactElement } from 'react';
import { formatProgress } from './format';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactElement {
  const percentText = formatProgress(fraction);
  return (
    <Row accessible role="progressbar" aria-label={label} aria-valuetext={percentText} gap="md">
      <Column isFlexible>
        <Meter percent={fraction * 100} />
      </Column>
      <Text variant="caption" weight="semibold" isTabular>
        {percentText}
      </Text>
    </Row>
  );
}
