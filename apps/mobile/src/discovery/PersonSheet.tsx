import type { ProfileWithBio } from '@wardroom/contracts/discovery';
import { MenuSheet, type MenuItem } from '@wardroom/design';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLastValue } from '../shell/use-last-value';
import { BlockSheet } from './person/BlockSheet';
import { PersonHeading } from './person/PersonHeading';
import { ReportSheet } from './person/ReportSheet';
import { useBlockedUserIds, useUnblockUser } from './use-blocks';

interface PersonSheetProps {
  profile: ProfileWithBio | null;
  onClose: () => void;
  /** Replaces the bio. */
  subtitle?: string;
  /** Listed before Report and Block. A `false` entry is skipped. */
  items?: (MenuItem | false)[];
}

type FollowUpSheet = 'block' | 'report';

/** Keep it mounted after `onClose`, because its Block and Report sheets open as it closes. */
export function PersonSheet({
  profile,
  onClose,
  subtitle,
  items = [],
}: PersonSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const blockedUserIds = useBlockedUserIds();
  const { mutate: unblockUser } = useUnblockUser();
  const [followUpSheet, setFollowUpSheet] = useState<FollowUpSheet | null>(null);
  const person = useLastValue(profile);
  if (!person) return null;
  const isBlocked = blockedUserIds.has(person.id);

  const reportItem: MenuItem = {
    label: t('discovery.report.action'),
    icon: Flag,
    onPress: () => setFollowUpSheet('report'),
  };
  const blockItem: MenuItem = isBlocked
    ? { label: t('discovery.unblock.action'), icon: UserCheck, onPress: () => unblockUser(person) }
    : {
        label: t('discovery.block.action'),
        icon: Ban,
        isDestructive: true,
        onPress: () => setFollowUpSheet('block'),
      };

  return (
    <>
      <MenuSheet
        isOpen={profile !== null}
        onClose={onClose}
        title={person.displayName}
        header={
          <PersonHeading
            profile={person}
            subtitle={isBlocked ? t('discovery.block.status') : (subtitle ?? person.bio)}
          />
        }
        items={[...items, reportItem, blockItem]}
      />
      <BlockSheet
        profile={person}
        isOpen={followUpSheet === 'block'}
        onClose={() => setFollowUpSheet(null)}
      />
      <ReportSheet
        key={person.id}
        profile={person}
        isOpen={followUpSheet === 'report'}
        onClose={() => setFollowUpSheet(null)}
      />
    </>
  );
}
