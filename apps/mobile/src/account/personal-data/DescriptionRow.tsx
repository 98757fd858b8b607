import {
  Column,
  IconTile,
  Row,
  Text,
  useIsLargeText,
  type IconGlyph,
  type Tone,
} from '@wardroom/design';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

interface DescriptionRowProps {
  icon: IconGlyph;
  tone: Tone;
  title: string;
  text: string;
}

/** A `ListGroup` row that explains something in a sentence or a paragraph. */
export function DescriptionRow({ icon, tone, title, text }: DescriptionRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Row accessible gap="md" align="flex-start" style={styles.row}>
      {!isLargeText && <IconTile icon={icon} tone={tone} size={36} />}
      <Column isFlexible>
        <Text variant="heading">{title}</Text>
        <Text color="muted" style={styles.text}>
          {text}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 14 }, text: { paddingTop: 2 } });
