import { reviewCommand, reviewEditedCommand } from './commandReview';
import { removeHiddenCharacters } from './hiddenCharacters';

test('removes every control and default-ignorable code point', () => {
  const characters = Array.from({ length: 0x110000 }, (_, codePoint) =>
    String.fromCodePoint(codePoint),
  );
  const hiddenText = characters
    .filter(character => /[\p{Cc}\p{Default_Ignorable_Code_Point}]/u.test(character))
    .join('');

  expect(removeHiddenCharacters(hiddenText)).toMatch(/^[\t\n]+$/);
});

test('keeps visible text in any script', () => {
  expect(reviewCommand('echo "é ディスク שלום 💾"')).toMatchObject({
    command: 'echo "é ディスク שלום 💾"',
    hadHiddenCharacters: false,
  });
});

test('classifies the text that is shown', () => {
  expect(reviewCommand('r\u200bm\u00a0-rf /srv')).toMatchObject({
    command: 'rm -rf /srv',
    risk: { level: 'destructive' },
    hadHiddenCharacters: true,
  });
});

test('shows a carriage return as the line break that a terminal would run', () => {
  expect(reviewCommand('ls # list\rreboot').command).toBe('ls # list\nreboot');
});

test('does not report CRLF line ends as hidden characters', () => {
  expect(reviewCommand('uptime\r\ndf -h\r\n').hadHiddenCharacters).toBe(false);
});

test('lets the model raise the risk level', () => {
  expect(reviewCommand('./cleanup.sh', { suggestedLevel: 'destructive' }).risk.level).toBe(
    'destructive',
  );
});

test('does not let the model lower the risk level', () => {
  expect(reviewCommand('rm -rf /srv', { suggestedLevel: 'readOnly' }).risk.level).toBe(
    'destructive',
  );
});

test.each([
  ['./cleanup.sh', './cleanup.sh --all', 'destructive'],
  ['./cleanup.sh', 'cat cleanup.sh', 'readOnly'],
  ['rm -rf /srv/old', 'mkdir /srv/new', 'mutating'],
])(
  'rates %s, which the model called destructive, after an edit to %s as %s',
  (proposedCommand, editedCommand, expectedLevel) => {
    expect(
      reviewEditedCommand(editedCommand, proposedCommand, { suggestedLevel: 'destructive' }).risk
        .level,
    ).toBe(expectedLevel);
  },
);
