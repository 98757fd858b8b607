import { Banner } from '@wardroom/design';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../i18n/error-message';

interface ErrorBannerProps {
  /** A mutation's `error`. */
  error: Error | null;
}

export function ErrorBanner({ error }: ErrorBannerProps): ReactElement | null {
  return error && <Banner tone="danger" icon={TriangleAlert} message={getErrorMessage(error)} />;
}
