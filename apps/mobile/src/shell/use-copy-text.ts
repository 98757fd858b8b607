import { useShowToast } from '@wardroom/design';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services/context';

/** Returns a function that copies `text` and shows `message` as a toast. */
export function useCopyText(): (text: string, message?: string) => void {
  const { t } = useTranslation();
  const { capabilities } = useServices();
  const showToast = useShowToast();
  return (text, message = t('common.copied')) => {
    capabilities.copyText(text);
    showToast(message);
  };
}
