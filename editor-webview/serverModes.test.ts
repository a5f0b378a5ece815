import { StreamLanguage } from '@codemirror/language';
import { highlightTree } from '@lezer/highlight';
import { HIGHLIGHT_STYLE } from './appearance';
import { assignmentMode, directiveMode, shellMode } from './serverModes';

test.each([
  ['proxy_set_header Host $host;', directiveMode],
  ['URL=https://$host', assignmentMode],
  ['ping $host', shellMode],
])('highlights the variable in %s', (text, mode) => {
  const classesByToken: Record<string, string> = {};

  highlightTree(
    StreamLanguage.define(mode).parser.parse(text),
    HIGHLIGHT_STYLE,
    (from, to, classes) => {
      classesByToken[text.slice(from, to)] = classes;
    },
  );

  expect(classesByToken.$host).toBe('token-variable');
});
