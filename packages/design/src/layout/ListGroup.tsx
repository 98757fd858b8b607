import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../content/Text';
import { createThemedStyles } from '../theme/theme';
import { spacing } from '../theme/tokens';
import { Card } from './Card';
import { Column, Row } from './Stack';

interface SectionHeaderProps {
  title: string;
  accessory?: ReactNode;
}

interface ListGroupProps extends Partial<SectionHeaderProps> {
  children: ReactNode;
}

interface ListGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

export function SectionHeader({ title, accessory }: SectionHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="sm" justify="space-between" style={styles.header}>
      <Text role="heading" variant="caption" weight="semibold" color="muted">
        {title}
      </Text>
      {accessory}
    </Row>
  );
}

export function Divider(): ReactElement {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

/** A card of rows with dividers between them, under an optional title. */
export function ListGroup({ title, accessory, children }: ListGroupProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Column gap="sm">
      {title !== undefined && <SectionHeader title={title} accessory={accessory} />}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

/** One row's part of the card, for a virtual list: a `ListGroup` would mount every row at once. */
export function ListGroupItem({ isFirst, isLast, children }: ListGroupItemProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={[styles.card, !isFirst && styles.openTop, !isLast && styles.openBottom]}>
      {!isFirst && <Divider />}
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: { flexWrap: 'wrap', paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  card: { paddingVertical: 0 },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: {
    // Replaces the border, because FlashList ignores a difference of one point between rows.
    paddingBottom: 1,
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  divider: { height: 1, backgroundColor: colors.border },
}));
