import { Button, Row } from '@wardroom/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ComputerAccess } from '../use-computer';
import { COMMAND_APPEARANCES } from './commands';
import { ConfirmActionSheet } from './ConfirmActionSheet';

interface CardButtonsProps {
  /** Such as Acknowledge or Decline. */
  secondaryButton: { label: string; isLoading: boolean; onPress: () => void } | false;
  /** Start is offered while this computer is stopped. Its confirmation shows any restriction. */
  startTarget: ComputerAccess | undefined;
}

/** The buttons of an alert or a start request. */
export function CardButtons({ secondaryButton, startTarget }: CardButtonsProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const canStart = startTarget?.computer.state === 'stopped' && !startTarget.link.isViewOnly;
  return (
    <>
      {(secondaryButton || canStart) && (
        <Row gap="sm" style={styles.row}>
          {secondaryButton && (
            <Button {...secondaryButton} variant="secondary" isCompact style={styles.button} />
          )}
          {canStart && (
            <Button
              label={t('computers.actions.start.label')}
              icon={COMMAND_APPEARANCES.start.icon}
              isCompact
              onPress={() => setIsConfirming(true)}
              style={styles.button}
            />
          )}
        </Row>
      )}
      {startTarget && (
        <ConfirmActionSheet
          access={startTarget}
          command={isConfirming ? 'start' : null}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
  button: { flexGrow: 1, minWidth: '45%', paddingHorizontal: 6 },
});
