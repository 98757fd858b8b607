import type { Computer } from '@wardroom/contracts/computers';
import { Card, Column, createThemedStyles, spacing, Text } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMemory, formatQuantity, formatUptime } from '../format';

interface SpecsCardProps {
  computer: Computer;
}

export function SpecsCard({ computer }: SpecsCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const specs = [
    { label: t('computers.detail.vcpus'), value: formatQuantity(computer.vcpus) },
    { label: t('computers.memory'), value: formatMemory(computer.memoryGb) },
    { label: t('computers.detail.uptime'), value: formatUptime(computer.uptimeSeconds) },
  ];
  return (
    <Card style={styles.card}>
      {specs.map(({ label, value }, index) => (
        <Column
          key={label}
          accessible
          isFlexible
          style={[styles.cell, index > 0 && styles.divided]}
        >
          <Text variant="heading" align="center" maxFontSizeMultiplier={1.5}>
            {value}
          </Text>
          <Text variant="caption" color="muted" align="center" maxFontSizeMultiplier={1.5}>
            {label}
          </Text>
        </Column>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { flexDirection: 'row', paddingHorizontal: 0, paddingVertical: spacing.md },
  cell: { paddingHorizontal: 2 },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
