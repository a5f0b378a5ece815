import fc from 'fast-check';
import { highlightCode } from './highlightCode';

function findColor(code: string, word: string, language = 'bash') {
  return highlightCode(code, language).find(token => token.text.includes(word))?.color;
}

test.each([
  ['sudo', 'statusWarning'],
  ['find', 'primary'],
  ['/var', 'statusInfo'],
  ['-xdev', 'violet'],
  ['du', 'primary'],
  ['sort', 'primary'],
  ['5', 'cyan'],
])('colours %s in a pipeline as %s', (word, expectedColor) => {
  expect(
    findColor('sudo find /var -xdev -type f -exec du -h {} + | sort -rh | head -n 5', word),
  ).toBe(expectedColor);
});

test('finds the command after the options of sudo', () => {
  expect(findColor('sudo -u postgres psql', 'psql')).toBe('primary');
});

test.each(['echo "#"; reboot', 'echo a#b; reboot', 'echo \\ #b; reboot', 'echo ${#a}; reboot'])(
  'does not dim the rest of %s as a comment',
  code => {
    expect(findColor(code, 'reboot')).toBe('primary');
  },
);

test('resumes after a here-document that contains a quote', () => {
  expect(findColor("cat <<EOF\nit's text\nEOF\nsudo true", 'sudo')).toBe('statusWarning');
});

test('uses a grammar for other languages', () => {
  expect(findColor('{"port": 22}', '22', 'json')).toBe('statusWarning');
});

test.each(['bash', 'powershell', 'xml', 'yaml', 'unknown', 'constructor'])(
  'keeps every character of %s code',
  language => {
    const codeArbitrary = fc.string({
      unit: fc.constantFrom(...'a1 -/\\\n\t\'"`$#{}()<>|&;=💾', '<<A', '\nA', '&amp;'),
      maxLength: 60,
    });
    const property = fc.property(codeArbitrary, code => {
      expect(
        highlightCode(code, language)
          .map(token => token.text)
          .join(''),
      ).toBe(code);
    });

    fc.assert(property, { seed: 1, numRuns: 500 });
  },
);

test('keeps the text past the highlighting limit', () => {
  const code = 'echo "line"\n'.repeat(5000);

  expect(
    highlightCode(code, 'bash')
      .map(token => token.text)
      .join(''),
  ).toBe(code);
});
