import { IconTile } from '@wardroom/design';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

interface AssistantAvatarProps {
  size: number;
}

export function AssistantAvatar({ size }: AssistantAvatarProps): ReactElement {
  return <IconTile icon={Sparkles} tone="accentSecondary" shape="circle" size={size} />;
}
