import { snippetFormSchema, suggestTitle } from './snippetForm';

const VALUES = { title: 'Show uptime', body: 'uptime', language: 'bash', tags: '' };

test('accepts a body of exactly 64 KB', () => {
  expect(snippetFormSchema.safeParse({ ...VALUES, body: 'a'.repeat(65_536) }).success).toBe(true);
});

test('refuses a larger body with its size in UTF-8', () => {
  const { error } = snippetFormSchema.safeParse({ ...VALUES, body: 'é'.repeat(32_769) });

  expect(error?.issues[0].message).toBe('The script is 64.1 KB. A snippet can be at most 64 KB.');
});

test('stores a body without its byte order mark and CRLF', () => {
  expect(snippetFormSchema.parse({ ...VALUES, body: '\ufeffa\r\nb' }).body).toBe('a\nb');
});

test('removes the Markdown fences around a pasted body', () => {
  expect(snippetFormSchema.parse({ ...VALUES, body: '```bash\r\nuptime\r\n```\r\n' }).body).toBe(
    'uptime',
  );
});

test('removes the indentation that all lines share', () => {
  expect(snippetFormSchema.parse({ ...VALUES, body: '  cat <<END\n    a\n\n  END' }).body).toBe(
    'cat <<END\n  a\n\nEND',
  );
});

test.each(['$ uptime', 'deploy@web-01:~$ ls\nreboot'])('refuses the transcript %j', body => {
  expect(snippetFormSchema.safeParse({ ...VALUES, body }).error?.issues).toMatchObject([
    { path: ['body'], message: expect.stringContaining('Remove the prompts') },
  ]);
});

test('splits tags, and drops their case, hashes and repeats', () => {
  expect(snippetFormSchema.parse({ ...VALUES, tags: ' #Disk, health  disk,' }).tags).toEqual([
    'disk',
    'health',
  ]);
});

test('takes the language from the shebang', () => {
  expect(
    snippetFormSchema.parse({ ...VALUES, body: '#!/usr/bin/env -S python3 -u\nprint(1)' }).language,
  ).toBe('python');
});

test('cuts a suggested title between words', () => {
  expect(
    suggestTitle('list the ten largest files in a folder and print their sizes and owners'),
  ).toBe('List the ten largest files in a folder and print their');
});
