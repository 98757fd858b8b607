import { accountModule } from './account';
import type { AppModule } from './app-module';
import { assistantModule } from './assistant';
import { attachmentsModule } from './attachments';
import { chatModule } from './chat';
import { computersModule } from './computers';
import { discoveryModule } from './discovery';
import { groupsModule } from './groups';
import { receiptsModule } from './receipts';
import { teamsModule } from './teams';

/** Tabs appear in this order, and a module's provider wraps those of the modules after it. */
export const appModules: AppModule[] = [
  attachmentsModule,
  chatModule,
  groupsModule,
  assistantModule,
  discoveryModule,
  computersModule,
  receiptsModule,
  teamsModule,
  accountModule,
];
