import { createAccountModule } from './account/module';
import { createAssistantModule } from './assistant/module';
import { createAttachmentsModule } from './attachments/module';
import { createAuthModule } from './auth/module';
import { createChatModule } from './chat/module';
import { createComputersModule } from './computers/module';
import type { ServerContext } from './context';
import { createDiscoveryModule } from './discovery/module';
import type { DomainModule } from './domain-module';
import { createJobsModule } from './jobs/module';
import { createReceiptsModule } from './receipts/module';
import { createTeamsModule } from './teams/module';

export function createModules(context: ServerContext): DomainModule[] {
  // Account deletion takes its locks in this order. Attachments are last: other rows refer to them.
  const domainModules = [
    createAuthModule(context),
    createTeamsModule(context),
    createComputersModule(context),
    createDiscoveryModule(context),
    createAssistantModule(context),
    createChatModule(context),
    createReceiptsModule(context),
    createAttachmentsModule(context),
  ];
  const userDataHandlers = domainModules.flatMap(module => module.userData ?? []);
  const modules = [...domainModules, createAccountModule(context, userDataHandlers)];
  return [...modules, createJobsModule(context, modules)];
}
