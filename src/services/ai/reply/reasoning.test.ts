import { removeReasoning } from './reasoning';

test.each([
  ['a block', '<think>Not `du`.</think>df -h'],
  ['a block with a fence inside', '<thinking>\n```bash\nrm -rf /\n```\n</thinking>\n\ndf -h'],
  ['a block without its opening tag', 'Maybe du.\n</think>\n\ndf -h'],
  ['a Mistral block', '[THINK]Not du.[/THINK]df -h'],
  [
    'an analysis channel',
    '<|channel|>analysis<|message|>Not du.<|end|><|channel|>final<|message|>df -h',
  ],
  ['two blocks', '<think>First.</think><think>Second.</think>\ndf -h'],
])('removes %s', (_, reply) => {
  expect(removeReasoning(reply)).toBe('df -h');
});

test('shows nothing for any prefix of a block', () => {
  const block = '<think>Not du.</think>';
  const prefixes = [...block].map((_, index) => block.slice(0, index + 1));

  expect(prefixes.map(removeReasoning).join('')).toBe('');
});

test('keeps tags inside a command', () => {
  expect(removeReasoning("grep '<think>.*</think>' app.log\n")).toBe(
    "grep '<think>.*</think>' app.log\n",
  );
});
