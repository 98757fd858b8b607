import { createThemedStyles, Divider, Row, spacing, Text } from '@wardroom/design';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { getTextAlignment } from '../../i18n/text-alignment';
import { MarkdownTable } from './MarkdownTable';
import { CodeBlock, MarkdownSpan } from './MarkdownText';
import { joinSpans, parseMarkdown, type Block } from './parse-markdown';

interface MarkdownProps {
  text: string;
  /** An inline view that follows the last word. */
  trailing?: ReactNode;
}

const LIST_INDENT = 20;
const EMPTY_PARAGRAPH: Block = { kind: 'paragraph', spans: [], listDepth: 0 };

function isTextBlock(block: Block | undefined): boolean {
  return block?.kind === 'paragraph' || block?.kind === 'heading';
}

export const Markdown = memo(function Markdown({ text, trailing }: MarkdownProps): ReactElement {
  const styles = useStyles();
  const indent = LIST_INDENT * useWindowDimensions().fontScale;
  const blocks = parseMarkdown(text);
  if (trailing && !isTextBlock(blocks.at(-1))) blocks.push(EMPTY_PARAGRAPH);

  return (
    <View>
      {blocks.map((block, index) => (
        <Row
          key={index}
          align="flex-start"
          style={[
            index > 0 && {
              marginTop:
                block.listDepth > 0 && isTextBlock(blocks[index - 1]) ? spacing.xs : spacing.sm,
            },
            { marginLeft: indent * (block.listDepth - (block.marker ? 1 : 0)) },
            block.isQuoted && styles.quote,
          ]}
        >
          {block.marker !== undefined && (
            <Text variant="message" isTabular style={styles.marker}>
              {block.marker}
            </Text>
          )}
          <View style={[styles.content, !isTextBlock(block) && styles.fullWidth]}>
            <BlockContent block={block} trailing={index === blocks.length - 1 && trailing} />
          </View>
        </Row>
      ))}
    </View>
  );
});

function BlockContent({ block, trailing }: { block: Block; trailing: ReactNode }): ReactElement {
  if (block.kind === 'rule') return <Divider />;
  if (block.kind === 'code') return <CodeBlock code={block.code} />;
  if (block.kind === 'table') return <MarkdownTable rows={block.rows} />;
  const isHeading = block.kind === 'heading';
  return (
    <Text
      role={isHeading ? 'heading' : undefined}
      variant={isHeading ? 'heading' : 'message'}
      align={getTextAlignment(joinSpans(block.spans))}
    >
      {block.spans.map((span, index) => (
        <MarkdownSpan key={index} {...span} />
      ))}
      {trailing}
    </Text>
  );
}

const useStyles = createThemedStyles(colors => ({
  marker: { minWidth: LIST_INDENT, flexShrink: 0, paddingLeft: 2, paddingRight: 6 },
  content: { flexShrink: 1 },
  fullWidth: { flexGrow: 1 },
  quote: { paddingLeft: spacing.md, borderLeftWidth: 3, borderLeftColor: colors.accentSecondary },
}));
