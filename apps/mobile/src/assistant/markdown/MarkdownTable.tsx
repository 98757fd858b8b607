import { createThemedStyles, spacing, Text } from '@wardroom/design';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { MarkdownSpan } from './MarkdownText';
import { joinSpans, type TableCell } from './parse-markdown';

interface MarkdownTableProps {
  /** The first row is the header. */
  rows: TableCell[][];
}

const CELL_PADDING = 10;
const CHARACTER_WIDTH = 8.5;
const WIDE_CHARACTER_WIDTH = 13;
/** Capitals, `m`, `w`, symbols and scripts other than Latin. */
const WIDE_CHARACTER = /[^\d\sa-ln-vx-z.,:-]/g;
/** A longer cell wraps. */
const MAX_TEXT_WIDTH = 160;

function estimateTextWidth(text: string): number {
  const wideCount = text.match(WIDE_CHARACTER)?.length ?? 0;
  return wideCount * WIDE_CHARACTER_WIDTH + (text.length - wideCount) * CHARACTER_WIDTH;
}

/** React Native has no table layout, so a column's width is estimated from its longest cell. */
function estimateColumnWidth(rows: TableCell[][], columnIndex: number): number {
  const widths = rows.map(cells => estimateTextWidth(joinSpans(cells[columnIndex] ?? [])));
  return Math.min(Math.max(...widths), MAX_TEXT_WIDTH);
}

/** Scrolls horizontally when it is wider than its bubble. */
export function MarkdownTable({ rows }: MarkdownTableProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [headerCells = []] = rows;
  const columnWidths = headerCells.map(
    (_cell, columnIndex) => estimateColumnWidth(rows, columnIndex) * fontScale + 2 * CELL_PADDING,
  );

  return (
    <ScrollView horizontal style={styles.table} contentContainerStyle={styles.rows}>
      {rows.map((cells, rowIndex) => (
        <View key={rowIndex} style={[styles.row, rowIndex === 0 ? styles.header : styles.body]}>
          {cells.map((spans, columnIndex) => (
            <Text
              key={columnIndex}
              variant="caption"
              weight={rowIndex === 0 ? 'semibold' : 'regular'}
              style={[styles.cell, { width: columnWidths[columnIndex] }]}
            >
              {spans.map((span, index) => (
                <MarkdownSpan key={index} {...span} />
              ))}
            </Text>
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  table: { flexGrow: 0, borderRadius: spacing.sm, borderWidth: 1, borderColor: colors.border },
  rows: { flexGrow: 1, flexDirection: 'column' },
  row: { flexDirection: 'row' },
  header: { backgroundColor: colors.surfaceRaised },
  body: { borderTopWidth: 1, borderTopColor: colors.border },
  cell: { flexGrow: 1, paddingHorizontal: CELL_PADDING, paddingVertical: spacing.sm },
}));
