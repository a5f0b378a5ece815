import type { ReactNode } from 'react';
import { HighlightedCode } from '../../components/code/HighlightedCode';
import { AppText, Fill } from '../../components/ui';
import { getPreviewLine } from '../../services/snippets/snippetList';
import type { SnippetContent } from '../../types/snippet';

/** The three lines of a snippet's row. */
export function SnippetSummary({
  snippet: { title, body, language, tags },
}: {
  snippet: SnippetContent;
}): ReactNode {
  return (
    <Fill>
      <AppText variant="bodyStrong" numberOfLines={1}>
        {title}
      </AppText>
      <HighlightedCode
        code={getPreviewLine(body)}
        language={language}
        variant="monospaceSmall"
        numberOfLines={1}
      />
      <AppText variant="footnote" color="foregroundTertiary" numberOfLines={1}>
        {tags.length > 0 ? `${language} · #${tags.join(' #')}` : language}
      </AppText>
    </Fill>
  );
}
