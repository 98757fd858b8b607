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

const useStyles = createThemedStyles(colors => ({
  header: { flexWrap: 'wrap', paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  card: { paddingVertical: 0 },
  divider: { height: 1, backgroundColor: colors.border },
}));
