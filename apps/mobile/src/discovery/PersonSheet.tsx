import type { ProfileWithBio } from '@wardroom/contracts/discovery';
import { MenuSheet, type MenuItem } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLastValue } from '../shell/use-last-value';
import { PersonHeading } from './person/PersonHeading';
import { useSafetyActions } from './person/use-safety-actions';

interface PersonSheetProps {
  profile: ProfileWithBio | null;
  onClose: () => void;
  /** Replaces the bio. */
  subtitle?: string;
  /** Listed before Report and Block. A `false` entry is skipped. */
  items?: (MenuItem | false)[];
}

/** Keep it mounted after `onClose`, because its Block and Report sheets open as it closes. */
export function PersonSheet({
  profile,
  onClose,
  subtitle,
  items = [],
}: PersonSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const person = useLastValue(profile);
  const { isBlocked, items: safetyItems, sheets } = useSafetyActions(person);
  if (!person) return null;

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
        items={[...items, ...safetyItems]}
      />
      {sheets}
    </>
  );
}
