import { IllustrationContext } from '@wardroom/design';
import type { ReactElement } from 'react';
import { appModules } from '../modules';

interface ScreenLayoutProps {
  route: { name: string };
  children: ReactElement;
}

/** A navigator's `screenLayout`. Gives a screen's empty and error states its module's illustration. */
export function provideIllustration({ route, children }: ScreenLayoutProps): ReactElement {
  const module = appModules.find(
    ({ tab, screens }) => tab?.name === route.name || route.name in screens,
  );
  return (
    <IllustrationContext value={module?.illustration ?? 'account'}>{children}</IllustrationContext>
  );
}
