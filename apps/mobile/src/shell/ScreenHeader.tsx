import { useNavigation } from '@react-navigation/native';
import {
  Column,
  ControlsLockContext,
  IconButton,
  MAX_COMPACT_FONT_SCALE,
  Row,
  spacing,
  Text,
  Touchable,
} from '@wardroom/design';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

interface ScreenHeaderProps {
  title?: string;
  /** `middle` keeps the suffix, which often distinguishes one computer's name from another's. */
  titleEllipsizeMode?: 'tail' | 'middle';
  subtitle?: string;
  /** An avatar before the title. */
  leading?: ReactNode;
  /** A larger target for an action that one of the header's buttons also offers. */
  onPressTitle?: () => void;
  /** Icon buttons or a chip after the title. */
  children?: ReactNode;
}

/** The header of a pushed screen. */
export function ScreenHeader({
  title,
  titleEllipsizeMode,
  subtitle,
  leading,
  onPressTitle,
  children,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      {/* Never locked, so that `FormGuard` can show its toast. */}
      <ControlsLockContext value={false}>
        <IconButton
          icon={ChevronLeft}
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      </ControlsLockContext>
      <Touchable
        accessible={false}
        role="none"
        disabled={!onPressTitle}
        onPress={onPressTitle}
        style={styles.titles}
      >
        {leading}
        <Column isFlexible>
          {Boolean(title) && (
            <Text
              role="heading"
              variant="heading"
              numberOfLines={1}
              ellipsizeMode={titleEllipsizeMode}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {title}
            </Text>
          )}
          {Boolean(subtitle) && (
            <Text
              variant="caption"
              color="muted"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {subtitle}
            </Text>
          )}
        </Column>
      </Touchable>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingRight: spacing.xs, paddingVertical: spacing.xs },
  titles: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.sm,
    paddingRight: spacing.sm,
  },
});
