import type { PublicProfile } from '@wardroom/contracts/common';
import type { MenuItem } from '@wardroom/design';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmMutationSheet } from '../../shell/ConfirmMutationSheet';
import { useBlockedUserIds, useBlockUser, useUnblockUser } from '../use-blocks';
import { ReportSheet } from './ReportSheet';

interface SafetyActions {
  isBlocked: boolean;
  /** Report, then Block or Unblock. */
  items: MenuItem[];
  /** Render them: the items open them. */
  sheets: ReactElement | null;
}

export function useSafetyActions(person: PublicProfile | null): SafetyActions {
  const { t } = useTranslation();
  const blockedUserIds = useBlockedUserIds();
  const blockUser = useBlockUser();
  const { mutate: unblockUser } = useUnblockUser();
  const [openSheet, setOpenSheet] = useState<'block' | 'report' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  if (!person) return { isBlocked: false, items: [], sheets: null };
  const isBlocked = blockedUserIds.has(person.id);

  const reportItem: MenuItem = {
    label: t('discovery.report.action'),
    icon: Flag,
    onPress: () => setOpenSheet('report'),
  };
  const blockItem: MenuItem = isBlocked
    ? { label: t('discovery.unblock.action'), icon: UserCheck, onPress: () => unblockUser(person) }
    : {
        label: t('discovery.block.action'),
        icon: Ban,
        isDestructive: true,
        onPress: () => setOpenSheet('block'),
      };

  const sheets = (
    <>
      <ConfirmMutationSheet
        isOpen={openSheet === 'block'}
        isDestructive
        icon={Ban}
        title={t('discovery.block.title', { name: person.displayName })}
        message={t('discovery.block.message')}
        confirmLabel={t('discovery.block.action')}
        mutation={blockUser}
        onConfirm={() => blockUser.mutate(person, { onSuccess: closeSheet })}
        onClose={closeSheet}
      />
      <ReportSheet
        key={person.id}
        profile={person}
        isOpen={openSheet === 'report'}
        onClose={closeSheet}
      />
    </>
  );
  return { isBlocked, items: [reportItem, blockItem], sheets };
}
