import { IconButton } from '@wardroom/design';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasElapsed } from '../../shell/use-has-elapsed';

interface StopButtonProps {
  onPress: () => void;
}

/** Stop replaces Send, so it would otherwise receive the second tap of a double tap. */
const ENABLE_DELAY_MS = 500;

export function StopButton({ onPress }: StopButtonProps): ReactElement {
  const { t } = useTranslation();
  const isEnabled = useHasElapsed(ENABLE_DELAY_MS);
  return (
    <IconButton
      icon={Square}
      variant="primary"
      label={t('chat.composer.stop')}
      isDisabled={!isEnabled}
      onPress={onPress}
    />
  );
}
