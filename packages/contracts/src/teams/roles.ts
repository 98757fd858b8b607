import { z } from 'zod';

export const TEAM_ROLES = ['owner', 'admin', 'member'] as const;

export const teamRoleSchema = z.enum(TEAM_ROLES);
export type TeamRole = z.infer<typeof teamRoleSchema>;

/** Ownership changes only through a transfer. */
export const assignableRoleSchema = teamRoleSchema.exclude(['owner']);
export type AssignableRole = z.infer<typeof assignableRoleSchema>;

/** The roles that invite, change roles and act on computers. */
export const TEAM_MANAGER_ROLES: readonly TeamRole[] = ['owner', 'admin'];
