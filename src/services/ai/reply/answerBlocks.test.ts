import { parseAnswerBlocks } from './answerBlocks';

test('finds a command inside a list item', () => {
  expect(
    parseAnswerBlocks('1. Check:\n   ```sh\n   df -h\n   ```\n   Then wait.\n2. Done'),
  ).toMatchObject([
    { source: '1. Check:' },
    { kind: 'command', code: 'df -h' },
    { source: 'Then wait.' },
    { source: '2. Done' },
  ]);
});

test.each([
  ['a configuration file', '```nginx\nlisten 443;\n```'],
  ['untagged output', '```\nFilesystem  Size  Used\n/dev/vda1    40G   14G\n```'],
  ['an untagged error message', '```\nnginx: configuration test failed\n```'],
  ['an untagged configuration file', '```\nworker_connections 4096;\n```'],
  ['a comment', '```bash\n# nothing to run\n```'],
])('does not offer %s as a command', (_, answer) => {
  expect(parseAnswerBlocks(answer)).toMatchObject([{ kind: 'code' }]);
});

test('keeps a shorter fence inside a longer one', () => {
  expect(parseAnswerBlocks('````bash\ncat <<EOF\n```\nEOF\n````')).toMatchObject([
    { code: 'cat <<EOF\n```\nEOF' },
  ]);
});

test('applies a rating to the command before it', () => {
  const blocks = parseAnswerBlocks(
    '```bash\n./a\n```\nRisk: read-only\n```bash\n./b\n```\n**Risk:** Destructive',
  );

  expect(blocks).toMatchObject([{ suggestedLevel: 'readOnly' }, { suggestedLevel: 'destructive' }]);
});

test('keeps a nested list in one block', () => {
  expect(parseAnswerBlocks('- Disk\n  - /var\n\n  - /home')).toHaveLength(1);
});

test('leaves earlier blocks unchanged as the answer grows', () => {
  const answer = '## Title\n\nText\n\n- One\n- Two\n\n```bash\ndf -h\n```\n\nMore\n\nEnd';
  const finalBlocks = parseAnswerBlocks(answer);

  for (let length = 1; length < answer.length; length += 1) {
    const earlierBlocks = parseAnswerBlocks(answer.slice(0, length)).slice(0, -1);
    expect(earlierBlocks).toEqual(finalBlocks.slice(0, earlierBlocks.length));
  }
});
