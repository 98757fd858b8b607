import { useShowToast } from '@wardroom/design';
import { useTranslation } from 'react-i18next';
import type { LocalMessage } from '../../chat/local-message';
import { useServices } from '../../services/context';
import { getPlainText } from '../markdown/plain-text';

export function useCopyMessage(): (message: LocalMessage) => void {
  const { t } = useTranslation();
  const { capabilities } = useServices();
  const showToast = useShowToast();
  return message => {
    capabilities.copyText(getPlainText(message));
    showToast(t('chat.actions.copied'));
  };
}
