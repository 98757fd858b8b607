import { Chip, Icon } from '@wardroom/design';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function PendingChip(): ReactElement {
  const { t } = useTranslation();
  return (
    <Chip label={t('discovery.pending')} leading={<Icon glyph={Clock} size={13} color="muted" />} />
  );
}
