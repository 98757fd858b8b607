import type { CpuSample } from '@wardroom/contracts/computers';
import { Column, MAX_COMPACT_FONT_SCALE, Row, Text } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { summarizeSamples } from '../chart/cpu-statistics';
import { formatPercent } from '../format';

interface CpuSummaryProps {
  cpuPct: number | null;
  samples: CpuSample[];
  isStale: boolean;
}

export function CpuSummary({ cpuPct, samples, isStale }: CpuSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { average, peak } = summarizeSamples(samples);
  return (
    <Row gap="sm">
      <Column isFlexible>
        <Caption text={t('computers.detail.cpuTitle')} />
        <Text variant="display" color={cpuPct === null || isStale ? 'muted' : 'text'} isTabular>
          {formatPercent(cpuPct)}
        </Text>
      </Column>
      {average !== null && (
        <Column align="flex-end">
          <Caption text={t('computers.detail.average', { percent: formatPercent(average) })} />
          <Caption text={t('computers.detail.peak', { percent: formatPercent(peak) })} />
        </Column>
      )}
    </Row>
  );
}

function Caption({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" color="muted" isTabular maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
      {text}
    </Text>
  );
}
