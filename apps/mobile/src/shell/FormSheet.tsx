import { Button, ControlsLockContext, FooterNote, Row, Sheet } from '@wardroom/design';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getOptionalErrorMessage } from '../i18n/error-message';
import { useMutationSheet, type SheetMutation } from './use-mutation-sheet';

interface FormSheetProps {
  isOpen: boolean;
  /** The dialog's name for screen readers. */
  label: string;
  submitLabel: string;
  /** The mutation that `onSubmit` starts. */
  mutation: SheetMutation;
  /** A validation error that must stay visible. It replaces the mutation's error. */
  error?: string;
  onSubmit: () => void;
  /** Called before `onClose` when the user presses Cancel. */
  onCancel?: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** Its buttons share one row, which leaves room for the fields above the keyboard. */
export function FormSheet({
  isOpen,
  label,
  submitLabel,
  mutation,
  error,
  onSubmit,
  onCancel,
  onClose,
  children,
}: FormSheetProps): ReactElement {
  const { t } = useTranslation();
  const { error: mutationError, closeSheet } = useMutationSheet(mutation, isOpen, onClose);

  function cancelForm(): void {
    onCancel?.();
    closeSheet();
  }

  const footer = (
    <>
      <FooterNote error={error ?? getOptionalErrorMessage(mutationError)} />
      <Row gap="sm" style={styles.buttons}>
        <Button
          label={t('common.cancel')}
          variant="secondary"
          isDisabled={mutation.isPending}
          onPress={cancelForm}
          style={styles.button}
        />
        <Button
          label={submitLabel}
          isLoading={mutation.isPending}
          onPress={onSubmit}
          style={styles.button}
        />
      </Row>
    </>
  );
  return (
    <Sheet isOpen={isOpen} onClose={closeSheet} label={label} footer={footer}>
      <ControlsLockContext value={mutation.isPending}>{children}</ControlsLockContext>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexWrap: 'wrap-reverse' },
  button: { flexGrow: 1 },
});
