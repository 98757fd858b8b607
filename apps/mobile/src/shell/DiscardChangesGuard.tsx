import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { ConfirmSheet } from '@wardroom/design';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

interface DiscardChangesGuardProps {
  hasChanges: boolean;
}

/** Asks before the screen is left with unsaved input. After a save, navigate once `hasChanges` is false. */
export function DiscardChangesGuard({ hasChanges }: DiscardChangesGuardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges(): void {
    if (blockedAction) navigation.dispatch(blockedAction);
    setBlockedAction(null);
  }

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      isDestructive
      icon={PencilOff}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
}
