import { DAY_MS, MINUTE_MS } from '../common';

export const TEAM_NAME_LENGTH = { min: 1, max: 60 };
export const INVITE_LIFETIME_DAYS = 7;
export const INVITE_LIFETIME_MS = INVITE_LIFETIME_DAYS * DAY_MS;
/** Short, because a team cannot see a declined invite. */
export const INVITE_RESTORE_WINDOW_MS = MINUTE_MS;
export const INVITES_PER_DAY = 50;
/** Counts the teams that a user owns, so that it never blocks an invite. */
export const OWNED_TEAMS_PER_USER = 50;
