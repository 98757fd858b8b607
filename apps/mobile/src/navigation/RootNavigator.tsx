import type { ReactElement } from 'react';
import { AccountContext } from '../account/use-account';
import { useServices } from '../services/context';
import { useStore } from '../state/store';
import { SignedInNavigator } from './SignedInNavigator';
import { usePendingLink } from './use-pending-link';

export function RootNavigator(): ReactElement | null {
  const sessionState = useStore(useServices().session.state);
  const pendingLink = usePendingLink();
  if (sessionState.status !== 'signedIn') return null;
  return (
    <AccountContext key={sessionState.account.id} value={sessionState.account}>
      <SignedInNavigator pendingLink={pendingLink} />
    </AccountContext>
  );
}
