import { IconTile } from '@wardroom/design';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

export function AssistantAvatar({ size }: { size: number }): ReactElement {
  return <IconTile icon={Sparkles} tone="accentSecondary" shape="circle" size={size} />;
}
