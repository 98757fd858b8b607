import type { ProviderLink } from '@wardroom/contracts/computers';
import { Text } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAge } from '../i18n/format-time';
import { useElapsedMs } from './use-computer-cache';

interface DataAgeProps {
  link: ProviderLink;
}

export function DataAge({ link }: DataAgeProps): ReactElement {
  const { t } = useTranslation();
  const age = formatAge(useElapsedMs(link.lastSuccessAt));
  return (
    <Text variant="caption" color="muted" isTabular>
      {link.isRefreshing ? t('computers.updating') : t('computers.updated', { age })}
    </Text>
  );
}
