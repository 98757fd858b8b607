import type { CpuSample } from '@wardroom/contracts/computers';
import { Column, Row, Text } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { summarizeSamples } from '../chart/cpu-statistics';
import { formatPercent } from '../format';

interface CpuSummaryProps {
  cpuPct: number | null;
  samples: CpuSample[];
  isStale: boolean;
}

/** Keeps the two columns side by side on a small phone. */
const MAX_FONT_SCALE = 1.4;

export function CpuSummary({ cpuPct, samples, isStale }: CpuSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { average, peak } = summarizeSamples(samples);
  return (
    <Row gap="sm">
      <Column isFlexible>
        <Caption text={t('computers.detail.cpuTitle')} />
        <Text
          variant="display"
          color={cpuPct === null || isStale ? 'muted' : 'text'}
          isTabular
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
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
    <Text variant="caption" color="muted" isTabular maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {text}
    </Text>
  );
}
