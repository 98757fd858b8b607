import { createThemedStyles, fontFamilies, spacing, Text } from '@wardroom/design';
import { memo, type ReactElement } from 'react';
import { Text as NativeText, Platform, ScrollView } from 'react-native';
import { useServices } from '../../services/context';
import { useShowError } from '../../shell/use-show-error';
import type { Span } from './parse-markdown';

const MONOSPACE_FONT = Platform.select({ ios: 'Menlo', default: 'monospace' });

/** Inherits the size and colour of the `Text` around it. */
export const MarkdownSpan = memo(function MarkdownSpan(span: Span): ReactElement {
  const styles = useStyles();
  const { links } = useServices().capabilities;
  const showError = useShowError();
  const { url } = span;
  return (
    <NativeText
      role={url ? 'link' : undefined}
      onPress={url ? () => void links.openUrl(url).catch(showError) : undefined}
      style={[
        span.isItalic && styles.italic,
        span.isBold && styles.bold,
        span.isStrikethrough && styles.strikethrough,
        span.isCode && styles.inlineCode,
        url !== undefined && styles.link,
      ]}
    >
      {span.text}
    </NativeText>
  );
});

/** Scrolls horizontally, because wrapping would misrepresent indentation. */
export function CodeBlock({ code }: { code: string }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView horizontal style={styles.codeBlock}>
      <Text variant="caption" selectable style={styles.code}>
        {code}
      </Text>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  // iOS does not slant a font that has no italic face, so the weight marks the emphasis there.
  italic: { fontFamily: fontFamilies.medium, fontStyle: 'italic' },
  bold: { fontFamily: fontFamilies.semibold },
  strikethrough: { textDecorationLine: 'line-through' },
  link: { color: colors.accent, textDecorationLine: 'underline' },
  inlineCode: { fontFamily: MONOSPACE_FONT, fontSize: 14, color: colors.accentSecondary },
  codeBlock: { flexGrow: 0, borderRadius: spacing.sm, backgroundColor: colors.surfaceRaised },
  code: { fontFamily: MONOSPACE_FONT, padding: 10 },
}));
