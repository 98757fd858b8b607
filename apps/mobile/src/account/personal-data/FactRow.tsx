import { Column, IconTile, Row, Text, type IconGlyph, type Tone } from '@wardroom/design';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

interface FactRowProps {
  icon: IconGlyph;
  tone: Tone;
  title: string;
  text: string;
}

/** A `ListGroup` row that explains something in a sentence or a paragraph. */
export function FactRow({ icon, tone, title, text }: FactRowProps): ReactElement {
  return (
    <Row accessible gap="md" align="flex-start" style={styles.row}>
      <IconTile icon={icon} tone={tone} size={36} />
      <Column isFlexible style={styles.text}>
        <Text variant="heading">{title}</Text>
        <Text color="muted">{text}</Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 14 }, text: { gap: 2 } });
