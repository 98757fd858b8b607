import type { PublicProfile } from '@wardroom/contracts/common';
import {
  createThemedStyles,
  FooterNote,
  Icon,
  ListRow,
  radius,
  ScreenFooter,
  Text,
} from '@wardroom/design';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { UserAvatar } from '../../../attachments/UserAvatar';
import { ContactList, type ContactListProps } from './ContactList';
import { SelectedMembers } from './SelectedMembers';

interface MemberPickerProps extends Pick<
  ContactListProps,
  'header' | 'excludedIds' | 'emptyAction'
> {
  members: PublicProfile[];
  onChangeMembers: (members: PublicProfile[]) => void;
  maxCount: number;
  error?: string;
  /** The submit button. */
  children: ReactNode;
}

/** A screen's body and footer: the contacts with check boxes, and the selection above the button. */
export function MemberPicker({
  members,
  onChangeMembers,
  maxCount,
  error,
  children,
  ...listProps
}: MemberPickerProps): ReactElement {
  const { t } = useTranslation();
  const isFull = members.length >= maxCount;

  function deselectMember(member: PublicProfile): void {
    onChangeMembers(members.filter(({ id }) => id !== member.id));
  }

  function renderContact(contact: PublicProfile): ReactElement {
    const isSelected = members.some(({ id }) => id === contact.id);
    const isDisabled = isFull && !isSelected;
    return (
      <ListRow
        role="checkbox"
        aria-checked={isSelected}
        aria-label={contact.displayName}
        disabled={isDisabled}
        leading={<UserAvatar profile={contact} />}
        title={contact.displayName}
        titleColor={isDisabled ? 'muted' : 'text'}
        trailing={!isDisabled && <SelectionIndicator isSelected={isSelected} />}
        onPress={() =>
          isSelected ? deselectMember(contact) : onChangeMembers([...members, contact])
        }
      />
    );
  }

  return (
    <ContactList
      {...listProps}
      renderContact={renderContact}
      titleAccessory={
        members.length > 0 && (
          <Text aria-live="polite" variant="caption" color="muted" isTabular>
            {t('groups.picker.count', { count: members.length })}
          </Text>
        )
      }
      footer={
        <ScreenFooter>
          {members.length > 0 && <SelectedMembers members={members} onDeselect={deselectMember} />}
          <FooterNote hint={isFull ? t('errors.group_full') : undefined} error={error} />
          {children}
        </ScreenFooter>
      }
    />
  );
}

function SelectionIndicator({ isSelected }: { isSelected: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isSelected && styles.selected]}>
      {isSelected && <Icon glyph={Check} size={16} color="onAccent" />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 1.5,
    borderColor: colors.muted,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
