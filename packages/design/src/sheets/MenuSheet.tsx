import type { ReactElement, ReactNode } from 'react';
import type { IconGlyph } from '../content/Icon';
import { Text } from '../content/Text';
import { ListRow } from '../layout/ListRow';
import { Column } from '../layout/Stack';
import { Sheet } from './Sheet';

export interface MenuItem {
  label: string;
  description?: string;
  icon?: IconGlyph;
  leading?: ReactNode;
  isDestructive?: boolean;
  /** Set it, to true or false, when the menu chooses one of its items. */
  isSelected?: boolean;
  onPress: () => void;
}

interface MenuSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  /** Replaces the visible title and message. `title` remains the dialog's name. */
  header?: ReactNode;
  /** A `false` entry is skipped, so an item can be written as `condition && item`. */
  items: (MenuItem | false)[];
}

/** Pressing an item closes the sheet, then runs the item. */
export function MenuSheet({
  isOpen,
  onClose,
  title,
  message,
  header,
  items,
}: MenuSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} label={title}>
      {header ?? (
        <Column gap="xs">
          <Text role="heading" variant="title" numberOfLines={2}>
            {title}
          </Text>
          {Boolean(message) && <Text color="muted">{message}</Text>}
        </Column>
      )}
      <Column>
        {items
          .filter(item => item !== false)
          .map((item, index) => (
            <ListRow
              key={index}
              role={item.isSelected === undefined ? 'button' : 'radio'}
              aria-checked={item.isSelected}
              title={item.label}
              titleColor={item.isDestructive ? 'danger' : 'text'}
              subtitle={item.description}
              icon={item.icon}
              tone={item.isDestructive ? 'danger' : 'muted'}
              leading={item.leading}
              hasCheckmark={item.isSelected}
              onPress={() => {
                onClose();
                item.onPress();
              }}
            />
          ))}
      </Column>
    </Sheet>
  );
}
