import { memo, type ReactNode } from 'react';
import { Text, View } from 'react-native';
import Markdown, { MarkdownIt, type RenderRules } from 'react-native-markdown-display';
import {
  createThemedStyles,
  fonts,
  MAX_FONT_SCALE,
  radius,
  spacing,
  textVariants,
} from '../../theme';
import { CodeBlock } from '../code/CodeBlock';
import { AppText } from '../ui';
import { useOfferLink } from '../useOfferLink';

/** The typographer would rewrite the quotes and dashes of a command in prose. */
const MARKDOWN_PARSER = MarkdownIt({ typographer: false, html: false, linkify: false });

/** Shows its address first, since text from a log can make the model write any link. */
function Link({ url, children }: { url: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const offerLink = useOfferLink('The AI wrote this address. Check it before you use it.');
  return (
    <Text role="link" onPress={() => offerLink(url)} style={styles.link}>
      {children}
    </Text>
  );
}

const RENDER_RULES: RenderRules = {
  // Loading an image would send its URL, and any data that the model put in it, to another host.
  image: node => (
    <AppText key={node.key} color="foregroundTertiary">
      [Image not loaded]
    </AppText>
  ),
  link: (node, children) => (
    <Link key={node.key} url={node.attributes.href}>
      {children}
    </Link>
  ),
  blocklink: (node, children) => (
    <Link key={node.key} url={node.attributes.href}>
      {children}
    </Link>
  ),
  fence: node => <CodeBlock key={node.key} code={node.content.trimEnd()} language="text" />,
  code_block: node => <CodeBlock key={node.key} code={node.content.trimEnd()} language="text" />,
  textgroup: (node, children, parents, styles) => (
    <Text
      key={node.key}
      role={parents[0].type.startsWith('heading') ? 'heading' : undefined}
      selectable
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.textgroup}
    >
      {children}
    </Text>
  ),
  list_item: (node, children, [list], styles) => (
    <View key={node.key} style={styles.list_item}>
      <AppText color="foregroundTertiary" style={styles.listMarker}>
        {list.type === 'ordered_list' ? `${Number(list.attributes.start ?? 1) + node.index}.` : '•'}
      </AppText>
      <View style={styles.listContent}>{children}</View>
    </View>
  ),
};

/** Memoized, so that a finished block is not parsed or rendered again while the answer streams. */
export const MarkdownProse = memo(function MarkdownProseBlock({
  source,
}: {
  source: string;
}): ReactNode {
  const styles = useStyles();
  return (
    <Markdown markdownit={MARKDOWN_PARSER} rules={RENDER_RULES} style={styles} mergeStyle={false}>
      {source}
    </Markdown>
  );
});

/** The snake_case names are the library's node types. */
const useStyles = createThemedStyles(colors => {
  const heading = { ...textVariants.title, color: colors.foreground, marginTop: spacing.xs };
  const subheading = { ...heading, ...textVariants.bodyStrong };
  const cell = { flex: 1, padding: spacing.sm, ...textVariants.detail };
  return {
    body: { ...textVariants.body, lineHeight: 22, color: colors.foregroundSecondary, gap: 6 },
    paragraph: { marginVertical: 2 },
    textgroup: { flexShrink: 1 },
    heading1: heading,
    heading2: heading,
    heading3: subheading,
    heading4: subheading,
    heading5: subheading,
    heading6: subheading,
    strong: { fontFamily: fonts.semiBold, color: colors.foreground },
    em: { fontFamily: fonts.italic },
    s: { textDecorationLine: 'line-through' },
    link: { color: colors.primary, textDecorationLine: 'underline' },
    code_inline: {
      fontFamily: fonts.monospace,
      fontSize: textVariants.monospace.fontSize,
      color: colors.foreground,
      backgroundColor: colors.controlBackground,
    },
    blockquote: {
      gap: 6,
      paddingLeft: spacing.md,
      borderLeftWidth: 3,
      borderColor: colors.separator,
    },
    hr: { height: 1, backgroundColor: colors.separator },
    list_item: { flexDirection: 'row', gap: 6 },
    listMarker: { minWidth: 10, lineHeight: 22 },
    listContent: { flex: 1, gap: spacing.xs },
    table: {
      overflow: 'hidden',
      borderWidth: 1,
      borderRadius: radius.tile,
      borderColor: colors.separator,
    },
    thead: { backgroundColor: colors.controlBackground },
    tr: { flexDirection: 'row' },
    th: { ...cell, fontFamily: fonts.semiBold, color: colors.foreground },
    td: { ...cell, borderTopWidth: 1, borderColor: colors.separator },
  };
});
