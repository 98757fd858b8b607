import { fontFamilies, useColors } from '@wardroom/design';
import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { highlightTerms, trimToFirstMatch } from './highlight';

interface HighlightedTextProps {
  text: string;
  terms: string[];
}

/** Render it inside a `Text`, whose size the matches inherit. */
export function HighlightedText({ text, terms }: HighlightedTextProps): ReactNode {
  const matchStyle = { color: useColors().accent, fontFamily: fontFamilies.semibold };
  return trimToFirstMatch(highlightTerms(text, terms)).map((segment, index) => (
    <Text key={index} style={segment.isMatch && matchStyle}>
      {segment.text}
    </Text>
  ));
}
