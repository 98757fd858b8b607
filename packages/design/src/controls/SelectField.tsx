import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconGlyph } from '../content/Icon';
import { Text } from '../content/Text';
import { spacing } from '../theme/tokens';
import { Field, type FieldLabels } from './Field';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldLabels {
  value?: string;
  placeholder: string;
  icon?: IconGlyph;
  onPress: () => void;
}

/** A field whose value comes from a picker. */
export function SelectField({
  value,
  placeholder,
  icon = ChevronDown,
  onPress,
  ...labels
}: SelectFieldProps): ReactElement {
  return (
    <Field {...labels}>
      <Touchable
        aria-label={`${labels.label}, ${value || placeholder}`}
        onPress={() => onPress()}
        style={styles.button}
      >
        <Text variant="message" color={value ? 'text' : 'muted'} style={styles.value}>
          {value || placeholder}
        </Text>
        <Icon glyph={icon} size={18} color="muted" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  value: { flex: 1 },
});
