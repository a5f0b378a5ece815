import { parseFindings } from './findings';

const REPLY = `## Critical: /var is full
Old builds use 41 GB.
> /dev/vdb1 100% /var
\`\`\`bash
sudo apt-get clean
\`\`\`
Risk: changes server

## Note: Memory is fine
No swap is in use.`;

test('reads the severity, summary, evidence and fix', () => {
  expect(parseFindings(REPLY).findings).toMatchObject([
    {
      severity: 'critical',
      title: '/var is full',
      summary: 'Old builds use 41 GB.',
      evidence: ['/dev/vdb1 100% /var'],
      blocks: [{ kind: 'command', code: 'sudo apt-get clean', suggestedLevel: 'mutating' }],
    },
    { severity: 'note', title: 'Memory is fine', summary: 'No swap is in use.', blocks: [] },
  ]);
});

test('reads CRLF like LF', () => {
  expect(parseFindings(REPLY.replaceAll('\n', '\r\n'))).toEqual(parseFindings(REPLY));
});

test.each([
  '### 1. WARNING - Swap is full',
  '## ⚠️ Warning — Swap is full',
  '## **Warning:** Swap is full',
  '**Warning: Swap is full**',
  '2. **[Medium] Swap is full**',
  '[warning] Swap is full',
  '# Swap is full (warning)',
])('accepts the heading %j', heading => {
  expect(parseFindings(heading).findings).toMatchObject([
    { severity: 'warning', title: 'Swap is full' },
  ]);
});

test.each(['Warning: this restarts nginx.', '**Note:** back up first.', '## Low disk space'])(
  '%j starts no finding',
  line => {
    expect(parseFindings(line).findings).toEqual([]);
  },
);

test('a comment in a fix starts no finding', () => {
  const reply = '## Note: Logs\n```bash\n# Warning: slow\ndu -sh /var/log\n```';

  expect(parseFindings(reply).findings).toHaveLength(1);
});

test('accepts labelled evidence', () => {
  const reply = '## Note: Logs\n**Evidence:** `2G /var/log`';

  expect(parseFindings(reply).findings[0].evidence).toEqual(['2G /var/log']);
});

test('keeps a reply in another format as text', () => {
  expect(parseFindings('The disk looks full.')).toEqual({
    leadingBlocks: [{ kind: 'prose', source: 'The disk looks full.' }],
    findings: [],
  });
});

test('never loses a finding as the reply grows', () => {
  const counts = [...REPLY].map(
    (_, index) => parseFindings(REPLY.slice(0, index + 1)).findings.length,
  );

  expect(counts).toEqual([...counts].sort());
});
