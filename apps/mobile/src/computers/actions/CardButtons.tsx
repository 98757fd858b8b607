import { Row } from '@wardroom/design';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CardButton } from '../CardButton';
import { COMMAND_APPEARANCES } from '../commands';
import type { ComputerAccess } from '../use-computer';
import { ConfirmActionSheet } from './ConfirmActionSheet';

interface CardButtonsProps {
  /** Start is offered while this computer is stopped. Its confirmation shows any restriction. */
  startTarget: ComputerAccess | undefined;
  /** A `CardButton`, such as Acknowledge or Decline. */
  children: ReactNode;
}

/** The buttons of an alert or a start request. */
export function CardButtons({ startTarget, children }: CardButtonsProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const canStart = startTarget?.computer.state === 'stopped' && !startTarget.link.isViewOnly;
  return (
    <>
      {(children || canStart) && (
        <Row gap="sm" style={styles.row}>
          {children}
          {canStart && (
            <CardButton
              label={t('computers.actions.start.label')}
              icon={COMMAND_APPEARANCES.start.icon}
              variant="primary"
              onPress={() => setIsConfirming(true)}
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
});
