import type { Computer } from '@wardroom/contracts/computers';
import {
  Card,
  Column,
  createThemedStyles,
  ListGroup,
  Row,
  spacing,
  Text,
  useIsLargeText,
} from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMemory, formatQuantity, formatUptime } from '../format';
import { formatRunningHours } from '../usage/usage-text';
import { useComputerUsage } from '../usage/use-usage';

interface SpecsCardProps {
  computer: Computer;
}

export function SpecsCard({ computer }: SpecsCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const usage = useComputerUsage(computer);
  const specs = [
    { label: t('computers.detail.vcpus'), value: formatQuantity(computer.vcpus) },
    { label: t('computers.memory'), value: formatMemory(computer.memoryGb) },
    usage && computer.uptimeSeconds === null
      ? { label: t('computers.detail.thisMonth'), value: formatRunningHours(usage) }
      : { label: t('computers.detail.uptime'), value: formatUptime(computer.uptimeSeconds) },
  ];
  if (isLargeText) {
    return (
      <ListGroup>
        {specs.map(({ label, value }) => (
          <Row key={label} accessible justify="space-between" style={styles.row}>
            <Text variant="caption" color="muted">
              {label}
            </Text>
            <Text variant="caption" weight="semibold">
              {value}
            </Text>
          </Row>
        ))}
      </ListGroup>
    );
  }
  return (
    <Card style={styles.card}>
      {specs.map(({ label, value }, index) => (
        <Column key={label} accessible style={[styles.cell, index > 0 && styles.divided]}>
          <Text variant="heading" align="center">
            {value}
          </Text>
          <Text variant="caption" color="muted" align="center">
            {label}
          </Text>
        </Column>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexWrap: 'wrap', columnGap: spacing.sm, paddingVertical: spacing.md },
  card: { flexDirection: 'row', paddingHorizontal: 0, paddingVertical: spacing.md },
  cell: { flexGrow: 1, minWidth: '25%', paddingHorizontal: 2 },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
