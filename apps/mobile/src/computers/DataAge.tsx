import { SECOND_MS } from '@wardroom/contracts/common';
import type { ProviderLink } from '@wardroom/contracts/computers';
import { MAX_COMPACT_FONT_SCALE, Text } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAge } from '../i18n/format-time';
import { useServerNow } from './server-time';

interface DataAgeProps {
  links: ProviderLink[];
  isDisconnected: boolean;
}

/** The time of the oldest listing. A failing link counts only if all fail, since its banner has its age. */
export function getListedAtMs(links: ProviderLink[]): number {
  const workingLinks = links.filter(({ status }) => status === 'ok');
  const countedLinks = workingLinks.length > 0 ? workingLinks : links;
  return Math.min(...countedLinks.map(({ lastSuccessAt }) => Date.parse(lastSuccessAt)));
}

export function DataAge({ links, isDisconnected }: DataAgeProps): ReactElement {
  const { t } = useTranslation();
  const age = formatAge(useServerNow(SECOND_MS) - getListedAtMs(links));
  const isStale = isDisconnected || links.every(({ status }) => status === 'failing');
  return (
    <Text
      variant="caption"
      color={isStale ? 'warning' : 'muted'}
      isTabular
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
    >
      {t('computers.updated', { age })}
    </Text>
  );
}
