import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import {
  changeTeamRoleEndpoint,
  deleteTeamEndpoint,
  getTeamEndpoint,
  leaveTeamEndpoint,
  removeTeamMemberEndpoint,
  revokeInviteEndpoint,
  transferTeamEndpoint,
} from '@wardroom/contracts/teams';
import { useShowToast } from '@wardroom/design';
import { useTranslation } from 'react-i18next';
import type { ApiClient } from '../../api/api-client';
import { hasErrorCode } from '../../api/api-error';
import { useServices } from '../../services/context';
import { useRefreshTeams } from '../use-teams';
import type { TeamChange } from './team-change';

function requestChange(
  api: ApiClient,
  teamId: string,
  { type, subjectId }: TeamChange,
): Promise<void> {
  const memberParams = { teamId, memberId: subjectId };
  switch (type) {
    case 'promote':
      return api.request(changeTeamRoleEndpoint, { params: memberParams, body: { role: 'admin' } });
    case 'demote':
      return api.request(changeTeamRoleEndpoint, {
        params: memberParams,
        body: { role: 'member' },
      });
    case 'transfer':
      return api.request(transferTeamEndpoint, { params: memberParams });
    case 'remove':
      return api.request(removeTeamMemberEndpoint, { params: memberParams });
    case 'revoke':
      return api.request(revokeInviteEndpoint, { params: { teamId, inviteId: subjectId } });
    case 'leave':
      return api.request(leaveTeamEndpoint, { params: { teamId } });
    case 'delete':
      return api.request(deleteTeamEndpoint, { params: { teamId } });
  }
}

/** The server rejects a retry whose first attempt succeeded and lost its response. */
async function isAlreadyApplied(
  api: ApiClient,
  teamId: string,
  { type, subjectId }: TeamChange,
  error: unknown,
): Promise<boolean> {
  if (type === 'leave' || type === 'delete') return hasErrorCode(error, 'not_found');
  if (type !== 'transfer' || !hasErrorCode(error, 'forbidden')) return false;
  const { members } = await api.request(getTeamEndpoint, { params: { teamId } });
  return members.some(({ id, role }) => id === subjectId && role === 'owner');
}

export function useChangeTeam(teamId: string): UseMutationResult<void, Error, TeamChange> {
  const { t } = useTranslation();
  const { api, capabilities } = useServices();
  const showToast = useShowToast();
  const refreshTeams = useRefreshTeams();
  return useMutation({
    mutationFn: (change: TeamChange) =>
      requestChange(api, teamId, change).catch(async (error: unknown) => {
        if (!(await isAlreadyApplied(api, teamId, change, error))) throw error;
      }),
    onSuccess(_result, { type, subjectName }) {
      capabilities.playHaptic('success');
      showToast(t(`teams.changes.${type}.done`, { name: subjectName }));
      void refreshTeams();
    },
  });
}
