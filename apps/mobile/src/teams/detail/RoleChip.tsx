import type { TeamRole } from '@wardroom/contracts/teams';
import { Chip, type Tone } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

interface RoleChipProps {
  role: TeamRole;
}

const ROLE_TONES: Record<TeamRole, Tone> = {
  owner: 'accent',
  admin: 'accentSecondary',
  member: 'muted',
};

export function RoleChip({ role }: RoleChipProps): ReactElement {
  const { t } = useTranslation();
  return <Chip label={t(`teams.roles.${role}`)} tone={ROLE_TONES[role]} />;
}
