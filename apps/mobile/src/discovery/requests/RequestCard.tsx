import { Card, createThemedStyles, radius, spacing, Text } from '@wardroom/design';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { RequestHeading, type RequestHeadingProps } from './RequestHeading';

interface RequestCardProps extends RequestHeadingProps {
  /** Buttons below the note. */
  children?: ReactNode;
}

export function RequestCard({ children, ...headingProps }: RequestCardProps): ReactElement {
  const styles = useStyles();
  const { note } = headingProps.request;
  return (
    <Card style={styles.card}>
      <RequestHeading {...headingProps} />
      {note !== null && (
        <View style={styles.note}>
          <Text>{note}</Text>
        </View>
      )}
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { gap: spacing.md, marginBottom: spacing.md },
  note: {
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.field,
    backgroundColor: colors.background,
  },
}));
