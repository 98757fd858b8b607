import type { ReactElement } from 'react';
import { DiscoverPeopleButton } from '../../../discovery/DiscoverPeopleButton';
import { InviteTeamButton } from '../../../discovery/InviteTeamButton';

/** The two ways to get a contact. */
export function FindPeopleButtons(): ReactElement {
  return (
    <>
      <DiscoverPeopleButton />
      <InviteTeamButton />
    </>
  );
}
