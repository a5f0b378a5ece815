import { HighlightStyle } from '@codemirror/language';
import { tags } from '@lezer/highlight';
import type { EditorAppearance } from '../src/types/editorProtocol';

const LINE_HEIGHT_RATIO = 20 / 13;

/** page.css has the colour of each class. */
export const HIGHLIGHT_STYLE = HighlightStyle.define([
  { class: 'token-keyword', tag: [tags.keyword, tags.heading, tags.tagName, tags.meta] },
  {
    class: 'token-property',
    tag: [tags.propertyName, tags.attributeName, tags.function(tags.variableName), tags.link],
  },
  {
    class: 'token-string',
    tag: [
      tags.string,
      tags.regexp,
      tags.inserted,
      tags.monospace,
      tags.standard(tags.variableName),
    ],
  },
  { class: 'token-number', tag: [tags.number, tags.bool, tags.null, tags.atom, tags.escape] },
  {
    class: 'token-variable',
    tag: [tags.special(tags.variableName), tags.labelName, tags.deleted, tags.invalid],
  },
  { class: 'token-type', tag: [tags.typeName, tags.className, tags.namespace] },
  { class: 'token-comment', tag: tags.comment },
]);

export function applyAppearance({ isDark, fontSize, colors }: EditorAppearance): void {
  const variables = {
    ...colors,
    // The two appended hex digits are the opacity.
    activeLine: `${colors.foreground}${isDark ? '14' : '0C'}`,
    selection: `${colors.statusInfo}55`,
    searchMatch: `${colors.warningGraphic}4D`,
    fontSize: `${fontSize}px`,
    lineHeight: `${Math.round(fontSize * LINE_HEIGHT_RATIO)}px`,
  };
  const { style } = document.documentElement;
  style.colorScheme = isDark ? 'dark' : 'light';
  Object.entries(variables).forEach(([name, value]) => style.setProperty(`--${name}`, value));
}
