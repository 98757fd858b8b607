import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MS } from '@wardroom/contracts/auth';
import { MINUTE_MS, normalizeDigits } from '@wardroom/contracts/common';
import { Column, createThemedStyles, FooterNote, Input, radius, Row, Text } from '@wardroom/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

interface CodeFieldProps {
  code: string;
  error: string | undefined;
  onChange: (code: string) => void;
}

/** One invisible input overlays the digit cells, so that paste and the system's autofill work. */
export function CodeField({ code, error, onChange }: CodeFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="sm">
      <View>
        <Row gap="sm" aria-hidden>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                Boolean(error) && styles.invalid,
                isFocused && index === code.length && styles.focused,
              ]}
            >
              <Text variant="display" weight="semibold" isTabular maxFontSizeMultiplier={1.2}>
                {code[index]}
              </Text>
            </View>
          ))}
        </Row>
        <Input
          aria-label={t('auth.code.label')}
          accessibilityHint={error}
          autoFocus
          autoComplete="one-time-code"
          keyboardType="number-pad"
          value={code}
          // `maxLength` would cut a pasted "123 456" before its space is removed.
          onChangeText={text =>
            onChange(normalizeDigits(text).replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))
          }
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FooterNote
        hint={t('auth.code.hint', { minuteCount: SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS })}
        error={error}
      />
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  cell: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
  focused: { borderWidth: 2, borderColor: colors.accent },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
}));
