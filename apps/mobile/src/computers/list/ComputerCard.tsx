import type { Computer } from '@wardroom/contracts/computers';
import {
  Column,
  IconTile,
  PressableCard,
  Row,
  spacing,
  Text,
  useIsLargeText,
} from '@wardroom/design';
import Monitor from 'lucide-react-native/icons/monitor';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { isPendingOrFailed } from '../actions/describe-action';
import { formatSpecs } from '../format';
import { StateChip } from '../StateChip';
import { UsageMeter } from '../UsageMeter';
import { LastActionSummary } from './LastActionSummary';

interface ComputerCardProps {
  computer: Computer;
  isStale: boolean;
  onPress: (computerId: string) => void;
  onLongPress: (computerId: string) => void;
}

/** At the default text size. The name and each meter take a whole line when they have less. */
const MIN_COLUMN_WIDTH = 88;

export const ComputerCard = memo(function ComputerCard({
  computer,
  isStale,
  onPress,
  onLongPress,
}: ComputerCardProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const columnStyle: ViewStyle = {
    flexGrow: 1,
    flexBasis: isLargeText ? '100%' : MIN_COLUMN_WIDTH * fontScale,
  };
  const { id, state, errorReason, lastAction } = computer;
  return (
    <PressableCard
      onPress={() => onPress(id)}
      onLongPress={() => onLongPress(id)}
      style={styles.card}
    >
      <Row gap="md" style={styles.row}>
        {!isLargeText && (
          <IconTile icon={Monitor} tone={state === 'running' ? 'accent' : 'muted'} />
        )}
        <Column style={columnStyle}>
          {/* Never truncated, because names often differ only in their suffix. */}
          <Text variant="heading">{computer.name}</Text>
          <Text variant="caption" color="muted">
            {formatSpecs(computer)}
          </Text>
        </Column>
        <StateChip key={id} state={state} />
      </Row>
      {state === 'running' && (
        // The key stops a recycled row from animating from another computer's values.
        <Row key={id} gap="lg" style={styles.row}>
          <View style={columnStyle}>
            <UsageMeter
              label={t('computers.cpu')}
              percent={computer.cpuPct}
              tone="accent"
              isStale={isStale}
            />
          </View>
          <View style={columnStyle}>
            <UsageMeter
              label={t('computers.memory')}
              percent={computer.memPct}
              tone="accentSecondary"
              isStale={isStale}
            />
          </View>
        </Row>
      )}
      {isPendingOrFailed(lastAction) && <LastActionSummary action={lastAction} />}
      {errorReason !== null && (
        <Text variant="caption" color="danger">
          {t(`computers.errorReasons.${errorReason}`)}
        </Text>
      )}
    </PressableCard>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginHorizontal: spacing.lg, marginBottom: spacing.md },
  row: { flexWrap: 'wrap' },
});
