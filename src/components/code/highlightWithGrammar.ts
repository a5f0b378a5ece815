import hljs from 'highlight.js/lib/core';
import diff from 'highlight.js/lib/languages/diff';
import dockerfile from 'highlight.js/lib/languages/dockerfile';
import dos from 'highlight.js/lib/languages/dos';
import ini from 'highlight.js/lib/languages/ini';
import javascript from 'highlight.js/lib/languages/javascript';
import json from 'highlight.js/lib/languages/json';
import nginx from 'highlight.js/lib/languages/nginx';
import perl from 'highlight.js/lib/languages/perl';
import powershell from 'highlight.js/lib/languages/powershell';
import python from 'highlight.js/lib/languages/python';
import ruby from 'highlight.js/lib/languages/ruby';
import sql from 'highlight.js/lib/languages/sql';
import xml from 'highlight.js/lib/languages/xml';
import yaml from 'highlight.js/lib/languages/yaml';
import type { ColorName } from '../../theme';
import type { CodeToken } from './types';

const GRAMMARS = {
  diff,
  dockerfile,
  dos,
  ini,
  javascript,
  json,
  nginx,
  perl,
  powershell,
  python,
  ruby,
  sql,
  xml,
  yaml,
};
Object.entries(GRAMMARS).forEach(([name, grammar]) => hljs.registerLanguage(name, grammar));

const SCOPE_COLORS: Record<string, ColorName | undefined> = {
  keyword: 'violet',
  section: 'violet',
  name: 'violet',
  literal: 'violet',
  attr: 'statusInfo',
  attribute: 'statusInfo',
  title: 'statusInfo',
  type: 'cyan',
  regexp: 'cyan',
  symbol: 'cyan',
  string: 'primary',
  built_in: 'primary',
  addition: 'primary',
  number: 'statusWarning',
  variable: 'statusError',
  deletion: 'statusError',
  comment: 'foregroundTertiary',
  meta: 'foregroundTertiary',
};

/** highlight.js emits only spans, and text with these five entities. */
const HTML_PART = /<span class="(?:hljs-)?([\w-]*)[^"]*">|<\/span>|([^<]+)/g;
const HTML_ENTITIES: Record<string, string> = {
  '&amp;': '&',
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
  '&#x27;': "'",
};

/** Returns null if no grammar has the name or alias `language`. */
export function highlightWithGrammar(code: string, language: string): CodeToken[] | null {
  if (!hljs.getLanguage(language)) {
    return null;
  }
  const html = hljs.highlight(code, { language, ignoreIllegals: true }).value;
  const tokens: CodeToken[] = [];
  const colorStack: ColorName[] = [];
  for (const [, scope, text] of html.matchAll(HTML_PART)) {
    const color = colorStack.at(-1) ?? 'foreground';
    if (text !== undefined) {
      tokens.push({ text: text.replace(/&[#\w]+;/g, entity => HTML_ENTITIES[entity]), color });
    } else if (scope !== undefined) {
      colorStack.push(SCOPE_COLORS[scope] ?? color);
    } else {
      colorStack.pop();
    }
  }
  return tokens;
}
