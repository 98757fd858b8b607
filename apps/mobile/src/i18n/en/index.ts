import type { ApiErrorCode } from '../../api/api-error';
import { account } from './account';
import { assistant, assistantErrors, chatAi } from './assistant';
import { attachments, attachmentsErrors } from './attachments';
import { auth, authErrors } from './auth';
import { chat, chatErrors } from './chat';
import { common, commonErrors, tabs, time } from './common';
import { computers, computersErrors } from './computers';
import { conversations } from './conversations';
import { discovery, discoveryErrors } from './discovery';
import { groups } from './groups';
import { members } from './members';
import { alerts, reservations, schedules } from './monitoring';
import { notifications } from './notifications';
import { providers } from './providers';
import { receipts, receiptsErrors } from './receipts';
import { systemMessages } from './system-messages';
import { teams, teamsErrors } from './teams';
import { usage } from './usage';

const errors: Record<ApiErrorCode, string> = {
  ...commonErrors,
  ...authErrors,
  ...teamsErrors,
  ...computersErrors,
  ...chatErrors,
  ...discoveryErrors,
  ...attachmentsErrors,
  ...assistantErrors,
  ...receiptsErrors,
};

export const en = {
  common,
  tabs,
  time,
  errors,
  auth,
  account,
  notifications,
  teams,
  computers,
  alerts,
  reservations,
  schedules,
  providers,
  usage,
  chat,
  conversations,
  groups,
  systemMessages,
  members,
  discovery,
  attachments,
  assistant,
  chatAi,
  receipts,
};
