import { createAccountModule } from './domains/account/module';
import { createAssistantModule } from './domains/assistant/module';
import { createAttachmentsModule } from './domains/attachments/module';
import { createDeletionPageModule } from './domains/auth/deletion-page/module';
import { createAuthModule } from './domains/auth/module';
import { ensureDirectConversation, findConversationId } from './domains/chat/direct-conversations';
import { createChatModule } from './domains/chat/module';
import { createUnreadMailModule } from './domains/chat/unread-mail/module';
import { createComputersModule } from './domains/computers/module';
import type { ServerContext } from './domains/context';
import { listBlockedIds } from './domains/discovery/blocks';
import { createDiscoveryModule } from './domains/discovery/module';
import type { DomainModule } from './domains/domain-module';
import { createJobsModule } from './jobs-module';
import { createReceiptsModule } from './domains/receipts/module';
import { hasPendingInvite } from './domains/teams/invites/pending-invites';
import { createTeamsModule } from './domains/teams/module';

export function createModules(context: ServerContext): DomainModule[] {
  const teamDependentModules = [
    createComputersModule(context),
    createDiscoveryModule({ ...context, findConversationId, ensureDirectConversation }),
    createAssistantModule(context),
    createChatModule(context),
  ];
  const teamChangeHandlers = teamDependentModules.flatMap(module => module.handleTeamChange ?? []);
  const accessChecks = teamDependentModules.flatMap(module => module.canSeeAttachment ?? []);
  // Account deletion takes its locks in this order. Attachments are last: other rows refer to them.
  const domainModules = [
    createAuthModule({ ...context, hasPendingInvite }),
    createTeamsModule({ ...context, teamChangeHandlers, listBlockedIds }),
    ...teamDependentModules,
    createUnreadMailModule(context),
    createReceiptsModule(context),
    createAttachmentsModule(context, accessChecks),
  ];
  const userDataHandlers = domainModules.flatMap(module => module.userData ?? []);
  const modules = [
    ...domainModules,
    createAccountModule(context, userDataHandlers),
    createDeletionPageModule(context, userDataHandlers),
  ];
  return [...modules, createJobsModule(context, modules)];
}
