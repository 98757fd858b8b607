import type { Computer, ComputerAction } from '@wardroom/contracts/computers';
import { Column, IconTile, PressableCard, Row, spacing, Text } from '@wardroom/design';
import Monitor from 'lucide-react-native/icons/monitor';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAccount } from '../../account/use-account';
import { formatAge } from '../../i18n/format-time';
import { describeAction } from '../actions/describe-action';
import { formatSpecs } from '../format';
import { StateChip } from '../StateChip';
import { UsageMeter } from '../UsageMeter';
import { useElapsedMs } from '../use-computer-cache';

interface ComputerCardProps {
  computer: Computer;
  isStale: boolean;
  onPress: (computerId: string) => void;
  onLongPress: (computerId: string) => void;
}

const MIN_METER_WIDTH = 100;

export const ComputerCard = memo(function ComputerCard({
  computer,
  isStale,
  onPress,
  onLongPress,
}: ComputerCardProps): ReactElement {
  const { t } = useTranslation();
  const meterSize = { flexGrow: 1, flexBasis: MIN_METER_WIDTH * useWindowDimensions().fontScale };
  const { id, state, errorReason, lastAction } = computer;
  return (
    <PressableCard
      onPress={() => onPress(id)}
      onLongPress={() => onLongPress(id)}
      style={styles.card}
    >
      <Row gap="md">
        <IconTile icon={Monitor} tone={state === 'running' ? 'accent' : 'muted'} />
        <Column isFlexible>
          <Text variant="heading" numberOfLines={2}>
            {computer.name}
          </Text>
          <Text variant="caption" color="muted">
            {formatSpecs(computer)}
          </Text>
        </Column>
        <StateChip key={id} state={state} />
      </Row>
      {state === 'running' && (
        // The key stops a recycled row from animating from another computer's values.
        <Row key={id} gap="lg" style={styles.meters}>
          <View style={meterSize}>
            <UsageMeter
              label={t('computers.cpu')}
              percent={computer.cpuPct}
              tone="accent"
              isStale={isStale}
            />
          </View>
          <View style={meterSize}>
            <UsageMeter
              label={t('computers.memory')}
              percent={computer.memPct}
              tone="accentSecondary"
              isStale={isStale}
            />
          </View>
        </Row>
      )}
      {lastAction?.outcome === 'pending' && <PendingActionText action={lastAction} />}
      {errorReason !== null && (
        <Text variant="caption" color="danger">
          {t(`computers.errorReasons.${errorReason}`)}
        </Text>
      )}
    </PressableCard>
  );
});

function PendingActionText({ action }: { action: ComputerAction }): ReactElement {
  const { t } = useTranslation();
  const description = describeAction(action, useAccount().id);
  const age = formatAge(useElapsedMs(action.startedAt));
  return (
    <Text variant="caption" color="muted" isTabular>
      {t('computers.activity.withAge', { description, age })}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginBottom: spacing.md },
  meters: { flexWrap: 'wrap' },
});
