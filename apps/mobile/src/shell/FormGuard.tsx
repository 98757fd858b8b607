import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { ConfirmSheet, ControlsLockContext, useShowToast } from '@wardroom/design';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnconfirmedError } from './use-unconfirmed-error';

interface FormGuardProps {
  hasChanges: boolean;
  /** The mutation that submits the form. */
  mutation: { isPending: boolean; isSuccess: boolean; error?: Error | null };
  /** Leaves the screen once the mutation has succeeded. By default it goes back. */
  onSaved?: () => void;
  /** Called when the user agrees to leave unsaved input. */
  onDiscarded?: () => void;
  children: ReactNode;
}

/**
 * Wraps a screen's form. It asks before unsaved input is left, and while the form is being
 * submitted it locks the controls and keeps the screen open, because a request cannot be recalled.
 */
export function FormGuard({
  hasChanges,
  mutation,
  onSaved,
  onDiscarded,
  children,
}: FormGuardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const { isPending, isSuccess, error = null } = mutation;
  const question = useUnconfirmedError(error) ? 'leaveUnconfirmed' : 'discard';

  usePreventRemove(isPending || (hasChanges && !isSuccess), ({ data }) => {
    if (isPending) showToast(t('common.stillSaving'), 'accent');
    else setBlockedAction(data.action);
  });

  const leaveScreen = useEffectEvent(onSaved ?? (() => navigation.goBack()));
  useEffect(() => {
    if (isSuccess) leaveScreen();
  }, [isSuccess]);

  function discardChanges(): void {
    onDiscarded?.();
    if (blockedAction) navigation.dispatch(blockedAction);
    setBlockedAction(null);
  }

  return (
    <>
      <ControlsLockContext value={isPending}>{children}</ControlsLockContext>
      <ConfirmSheet
        isOpen={blockedAction !== null}
        isDestructive
        icon={PencilOff}
        title={t(`common.${question}.title`)}
        message={t(`common.${question}.message`)}
        confirmLabel={t(`common.${question}.confirm`)}
        cancelLabel={t('common.discard.cancel')}
        onConfirm={discardChanges}
        onClose={() => setBlockedAction(null)}
      />
    </>
  );
}
