import type { PublicProfile } from '@wardroom/contracts/common';
import { Column, ListRow, Sheet } from '@wardroom/design';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLastValue } from '../shell/use-last-value';
import { BlockSheet } from './person/BlockSheet';
import { PersonHeading } from './person/PersonHeading';
import { ReportSheet } from './person/ReportSheet';
import { useBlockedUserIds, useUnblockUser } from './use-blocks';

interface PersonSheetProps {
  profile: PublicProfile | null;
  onClose: () => void;
  /** `ListRow`s to show before Report and Block. */
  children?: ReactNode;
}

type FollowUpSheet = 'block' | 'report';

/** Keep it mounted after `onClose`, because its Block and Report sheets open as it closes. */
export function PersonSheet({ profile, onClose, children }: PersonSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const blockedUserIds = useBlockedUserIds();
  const { mutate: unblockUser } = useUnblockUser();
  const [followUpSheet, setFollowUpSheet] = useState<FollowUpSheet | null>(null);
  const person = useLastValue(profile);
  if (!person) return null;
  const isBlocked = blockedUserIds.has(person.id);

  function openFollowUpSheet(sheet: FollowUpSheet): void {
    onClose();
    setFollowUpSheet(sheet);
  }

  return (
    <>
      <Sheet isOpen={profile !== null} onClose={onClose} label={person.displayName}>
        <PersonHeading
          profile={person}
          subtitle={isBlocked ? t('discovery.block.status') : undefined}
        />
        <Column>
          {children}
          <ListRow
            icon={Flag}
            title={t('discovery.report.action')}
            onPress={() => openFollowUpSheet('report')}
          />
          {isBlocked ? (
            <ListRow
              icon={UserCheck}
              title={t('discovery.unblock.action')}
              onPress={() => {
                onClose();
                unblockUser(person);
              }}
            />
          ) : (
            <ListRow
              icon={Ban}
              tone="danger"
              title={t('discovery.block.action')}
              titleColor="danger"
              onPress={() => openFollowUpSheet('block')}
            />
          )}
        </Column>
      </Sheet>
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
