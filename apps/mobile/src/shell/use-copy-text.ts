import { useShowToast } from '@wardroom/design';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services/context';

export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const { capabilities } = useServices();
  const showToast = useShowToast();
  return text => {
    capabilities.copyText(text);
    showToast(t('chat.actions.copied'));
  };
}
