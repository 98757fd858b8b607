import { createThemedStyles, Row, spacing, Text } from '@wardroom/design';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface UnreadDividerProps {
  count: number;
  children?: ReactNode;
}

export function UnreadDivider({ count, children }: UnreadDividerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.divider}>
      <View style={styles.line} />
      <Row gap="md" justify="center" style={styles.content}>
        <Text variant="caption" weight="semibold" color="accent">
          {t('chat.messages.unreadDivider', { count })}
        </Text>
        {children}
      </Row>
      <View style={styles.line} />
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  divider: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  content: { flexShrink: 1, flexWrap: 'wrap' },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
}));
