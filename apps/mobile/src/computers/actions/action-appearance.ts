import type { ActionKind } from '@wardroom/contracts/computers';
import type { IconGlyph } from '@wardroom/design';
import Play from 'lucide-react-native/icons/play';
import Power from 'lucide-react-native/icons/power';
import RotateCw from 'lucide-react-native/icons/rotate-cw';

export const ACTION_DISPLAY_ORDER: ActionKind[] = ['start', 'restart', 'stop'];

export const ACTION_ICONS: Record<ActionKind, IconGlyph> = {
  start: Play,
  restart: RotateCw,
  stop: Power,
};
