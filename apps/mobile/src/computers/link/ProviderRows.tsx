import type { ProviderKind, ProviderLink } from '@wardroom/contracts/computers';
import { Chip, Icon, IconTile, ListRow, type IconGlyph, type Tone } from '@wardroom/design';
import Cloud from 'lucide-react-native/icons/cloud';
import Droplet from 'lucide-react-native/icons/droplet';
import Eye from 'lucide-react-native/icons/eye';
import Plug from 'lucide-react-native/icons/plug';
import Plus from 'lucide-react-native/icons/plus';
import Server from 'lucide-react-native/icons/server';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../format';
import { getLinkFailure } from './link-errors';

const TILE_SIZE = 36;
const KIND_TILES: Record<ProviderKind, { icon: IconGlyph; tone: Tone }> = {
  ec2: { icon: Cloud, tone: 'warning' },
  digitalocean: { icon: Droplet, tone: 'accent' },
  hetzner: { icon: Cloud, tone: 'danger' },
  proxmox: { icon: Server, tone: 'accentSecondary' },
  wardroom: { icon: Plug, tone: 'muted' },
};

export function LinkRow({
  link,
  onPress,
}: {
  link: ProviderLink;
  onPress?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const failure = getLinkFailure(link);
  const computers = t('providers.computerCount', { count: link.computerCount });
  const summary = joinDetails(computers, link.region ?? t(`providers.kinds.${link.kind}.title`));
  const chip = failure ? (
    <Chip tone="danger" icon={TriangleAlert} label={t('providers.failing')} />
  ) : (
    link.isViewOnly && <Chip icon={Eye} label={t('providers.viewOnly')} />
  );
  return (
    <ListRow
      leading={<IconTile {...KIND_TILES[link.kind]} size={TILE_SIZE} />}
      title={link.name}
      subtitle={failure ? t(`providers.failures.${failure}`) : summary}
      trailing={chip}
      hasChevron={onPress && !chip}
      onPress={onPress}
    />
  );
}

export function ProviderKindRow({
  kind,
  onPress,
}: {
  kind: ProviderKind;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconTile {...KIND_TILES[kind]} size={TILE_SIZE} />}
      title={t(`providers.kinds.${kind}.title`)}
      subtitle={t(`providers.kinds.${kind}.requirements`)}
      trailing={<Icon glyph={Plus} color="accent" />}
      onPress={onPress}
    />
  );
}
