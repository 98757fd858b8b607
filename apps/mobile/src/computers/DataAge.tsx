import type { ProviderLink } from '@wardroom/contracts/computers';
import { MAX_COMPACT_FONT_SCALE, Text } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAge } from '../i18n/format-time';
import { useElapsedMs } from './server-time';

interface DataAgeProps {
  link: ProviderLink;
  isStale: boolean;
}

export function DataAge({ link, isStale }: DataAgeProps): ReactElement {
  const { t } = useTranslation();
  const age = formatAge(useElapsedMs(link.lastSuccessAt));
  return (
    <Text
      variant="caption"
      color={isStale ? 'warning' : 'muted'}
      isTabular
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
    >
      {link.isRefreshing && !isStale ? t('computers.updating') : t('computers.updated', { age })}
    </Text>
  );
}
