import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconGlyph } from '../content/Icon';
import { IntroIcon } from '../content/IntroIcon';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { Banner } from '../feedback/Banner';
import { spacing } from '../theme/tokens';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onConfirm: () => void;
  icon: IconGlyph;
  /** Names the object. */
  title: string;
  /** Names the consequence. */
  message: string;
  /** Repeats the verb. */
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
  /** Also disables Cancel, which cannot recall a request that was sent. */
  isLoading?: boolean;
  /** Disables the confirm button, and appears above it. */
  disabledReason?: string;
  error?: string;
  children?: ReactNode;
}

export function ConfirmSheet({
  isOpen,
  onClose,
  onConfirm,
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isLoading,
  disabledReason,
  error,
  children,
}: ConfirmSheetProps): ReactElement {
  const footer = (
    <>
      {Boolean(error) && <Banner tone="danger" icon={TriangleAlert} message={error} isPinned />}
      {Boolean(disabledReason) && (
        <Banner tone="accent" icon={Info} message={disabledReason} isPinned />
      )}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        isDisabled={Boolean(disabledReason)}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="secondary" isDisabled={isLoading} onPress={onClose} />
    </>
  );
  return (
    <Sheet isOpen={isOpen} onClose={onClose} label={title} footer={footer}>
      <IntroIcon icon={icon} tone={isDestructive ? 'danger' : 'accent'} />
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="muted" style={styles.message}>
        {message}
      </Text>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({ message: { marginTop: -spacing.xs, marginBottom: spacing.xs } });
