import type { ComponentProps, ReactElement } from 'react';
import { useIsLargeText } from '../theme/use-is-large-text';
import { IconTile } from './IconTile';

type IntroIconProps = Pick<ComponentProps<typeof IconTile>, 'icon' | 'tone'>;

/** Decorates the top of a form or a sheet. Large text needs its space, and hides it. */
export function IntroIcon(props: IntroIconProps): ReactElement | null {
  return useIsLargeText() ? null : <IconTile {...props} size={52} />;
}
