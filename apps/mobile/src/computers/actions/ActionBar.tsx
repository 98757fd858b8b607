import type { ActionCommand } from '@wardroom/contracts/computers';
import {
  Button,
  FooterNote,
  MIN_REGULAR_WINDOW_WIDTH,
  Row,
  ScreenFooter,
  spacing,
  TextButton,
} from '@wardroom/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  ACTION_DISPLAY_ORDER,
  COMMAND_APPEARANCES,
  useAvailableCommands,
  useCanRequestStart,
} from '../commands';
import { ReservationSheet } from '../reservations/ReservationSheet';
import type { ComputerAccess } from '../use-computer';
import { ConfirmActionSheet } from './ConfirmActionSheet';

export function ActionBar({ access }: { access: ComputerAccess }): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width >= MIN_REGULAR_WINDOW_WIDTH * fontScale;
  const [selectedCommand, setSelectedCommand] = useState<ActionCommand | null>(null);
  const [isRequestOpen, setIsRequestOpen] = useState(false);
  const { commands, restriction } = useAvailableCommands(access);
  const canRequestStart = useCanRequestStart(access);
  const canForceStop = commands.includes('force-stop');
  const hint = canForceStop ? t('computers.forceStopHint') : restriction;

  return (
    <ScreenFooter>
      {hint !== undefined && (
        <Row
          justify={canForceStop || canRequestStart ? 'space-between' : 'center'}
          style={styles.note}
        >
          <FooterNote hint={hint} />
          {canForceStop && (
            <TextButton
              tone="danger"
              label={t('computers.actions.force-stop.label')}
              onPress={() => setSelectedCommand('force-stop')}
            />
          )}
          {canRequestStart && (
            <TextButton
              label={t('reservations.request.label')}
              onPress={() => setIsRequestOpen(true)}
            />
          )}
        </Row>
      )}
      <Row gap="sm">
        {ACTION_DISPLAY_ORDER.map(kind => (
          <Button
            key={kind}
            label={t(`computers.actions.${kind}.label`)}
            icon={hasIcons ? COMMAND_APPEARANCES[kind].icon : undefined}
            variant={COMMAND_APPEARANCES[kind].buttonVariant}
            isDisabled={!commands.includes(kind)}
            onPress={() => setSelectedCommand(kind)}
            style={styles.button}
          />
        ))}
      </Row>
      <ConfirmActionSheet
        access={access}
        command={selectedCommand}
        onClose={() => setSelectedCommand(null)}
      />
      <ReservationSheet
        purpose="request"
        computer={access.computer}
        isOpen={isRequestOpen}
        onClose={() => setIsRequestOpen(false)}
      />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  note: { flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.sm },
  button: { flexGrow: 1, gap: 6, paddingHorizontal: 0 },
});
