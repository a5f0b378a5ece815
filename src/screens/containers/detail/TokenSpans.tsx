import type { ReactNode } from 'react';
import { Text } from 'react-native';
import type { CodeToken } from '../../../components/code/types';
import { useTheme } from '../../../theme';
import { markMatches } from './markMatches';

/** The coloured content of an AppText, with the matches of `query` marked. */
export function TokenSpans({ tokens, query }: { tokens: CodeToken[]; query: string }): ReactNode {
  const { colors } = useTheme();
  const matchStyle = { color: colors.onPrimary, backgroundColor: colors.warningGraphic };
  return markMatches(tokens, query).map(({ text, color, isMatch }, index) => (
    <Text key={index} style={isMatch ? matchStyle : { color: colors[color] }}>
      {text}
    </Text>
  ));
}
