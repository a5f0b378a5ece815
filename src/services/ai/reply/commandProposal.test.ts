import { parseCommandProposal } from './commandProposal';

test.each([
  ['a tagged fence', '```bash\ndf -h\n```'],
  ['an untagged fence', '```\ndf -h\n```'],
  ['a tilde fence with CRLF', '~~~Shell\r\ndf -h\r\n~~~\r\n'],
  ['a fence on one line', '```df -h```'],
  ['a tagged fence on one line', '```bash df -h```'],
  ['a fence that closes on the command’s line', '```bash\ndf -h```\nShows disks.'],
  ['a fence that opens after prose', 'Here it is: ```bash\ndf -h\n```\nShows disks.'],
  ['a fence followed by sample output', '```bash\ndf -h\n```\nOutput:\n```\nFilesystem Size\n```'],
  ['a dollar prompt', '```sh\n$ df -h\n```'],
  ['a transcript', '```console\ndeploy@web-01:~$ df -h\nFilesystem Size\n```'],
  ['a root prompt in a transcript', '```console\n# df -h\nFilesystem Size\n```'],
  ['bare text', 'df -h'],
  ['bare text before a sentence', 'df -h\nShows the free space.'],
  ['a label', 'Command: df -h\nExplanation: Shows the free space.'],
  ['a prompt between sentences', 'Try this:\n$ df -h\nIt shows the free space.'],
  ['inline code alone', '`df -h`'],
  ['inline code in a sentence', 'You can run `df -h` to see how full `/var` is.'],
  ['a JSON object', '{"command": "df -h", "explanation": "Shows the free space."}'],
  ['a JSON object in a fence', '```json\n{"command": "df -h"}\n```'],
])('finds the command in %s', (_, reply) => {
  expect(parseCommandProposal(reply)?.command).toBe('df -h');
});

test.each([
  ['a continued line', '$ find /var \\\n  -name core\n/var/core', 'find /var \\\n  -name core'],
  ['a loop', '$ for f in *; do\n>   wc -l "$f"\n> done', 'for f in *; do\n  wc -l "$f"\ndone'],
  ['a here-document', "$ cat > a <<'EOF'\ntext\nEOF", "cat > a <<'EOF'\ntext\nEOF"],
  ['a here-document with prompts', '$ cat <<EOF\n> /srv\n> EOF\n/srv', 'cat <<EOF\n/srv\nEOF'],
  ['a here-document with a dollar sign', '$ cat <<EOF\n$ 5\nEOF', 'cat <<EOF\n$ 5\nEOF'],
  ['two commands', '$ cd /srv\n$ ls\norders', 'cd /srv\nls'],
])('removes the prompts from %s', (_, code, expected) => {
  expect(parseCommandProposal(`\`\`\`bash\n${code}\n\`\`\``)?.command).toBe(expected);
});

test('keeps a dollar sign that starts a variable', () => {
  expect(parseCommandProposal('```bash\n$EDITOR notes.txt\n```')?.command).toBe(
    '$EDITOR notes.txt',
  );
});

test('removes a PowerShell prompt', () => {
  expect(parseCommandProposal('```powershell\nPS C:\\> Get-Service\n```')?.command).toBe(
    'Get-Service',
  );
});

test.each([
  ['a question', 'Which directory do you mean?'],
  ['a refusal', "I can't help with that."],
  ['lowercase prose', 'sorry, that is not possible'],
  ['a sentence about a program', 'nginx is not installed on this server'],
  ['a mention of a file', 'The setting is in `nginx.conf`.'],
  ['a warning against a command', 'Never run `rm -rf /` on a server.'],
  ['two alternatives', '```bash\ndf -h\n```\nor\n```bash\ndu -sh /\n```'],
])('proposes no single command for %s', (_, reply) => {
  expect(parseCommandProposal(reply)).toBeNull();
});

test('separates the explanation, the rating and further notes', () => {
  const reply =
    'Sure, here it is:\n\n```bash\n./purge\n```\nEmpties the **cache** in `/srv`.\nRisk: destructive\n\nBack up first.';

  expect(parseCommandProposal(reply)).toMatchObject({
    explanation: 'Empties the cache in /srv.',
    suggestedLevel: 'destructive',
    notes: 'Back up first.',
  });
});

test.each([
  ['in a numbered list', '1. ```bash\n   ./purge\n   ```\n2. Purges.\n3. "Risk: destructive"'],
  ['after a sentence', '```bash\n./purge\n```\nPurges. Risk: destructive'],
  ['after an emoji', '```bash\n./purge\n```\nPurges.\n⚠️ Risk: Destructive'],
  ['before the command', 'Risk: destructive\n\n```bash\n./purge\n```\nPurges.'],
])('separates a rating %s', (_, reply) => {
  expect(parseCommandProposal(reply)).toMatchObject({
    explanation: 'Purges.',
    notes: '',
    suggestedLevel: 'destructive',
  });
});

test('does not repeat the model’s claim that a command is read-only', () => {
  const reply = '```bash\n./purge\n```\nPurges.\nRisk: read-only (it is safe)';

  expect(parseCommandProposal(reply)?.explanation).toBe('Purges.');
});

test('does not use a greeting as the explanation', () => {
  const reply = 'Sure! Here is the command:\n```bash\ndf -h\n```\nLet me know if you need more!';

  expect(parseCommandProposal(reply)?.explanation).toBe('');
});
