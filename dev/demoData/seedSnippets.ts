import type { AppServices } from '../../src/services/createAppServices';
import type { SnippetContent } from '../../src/types/snippet';

const STATUS_CODE_SCRIPT = `import collections

with open({{log=/var/log/nginx/access.log}}) as log:
    counts = collections.Counter(line.split()[8] for line in log)

for status, count in counts.most_common():
    print(status, count)`;

const DEMO_SNIPPETS: SnippetContent[] = [
  { title: 'Check disk space', body: 'df -h -x tmpfs', language: 'bash', tags: ['disk', 'health'] },
  { title: 'Test nginx config', body: 'sudo nginx -t', language: 'bash', tags: ['nginx'] },
  { title: 'Refresh packages', body: 'sudo apt-get update', language: 'bash', tags: ['updates'] },
  {
    title: 'Renew certificates',
    body: 'sudo certbot renew --quiet',
    language: 'bash',
    tags: ['tls', 'nginx'],
  },
  {
    title: 'Prune unused images',
    body: 'docker image prune -f',
    language: 'bash',
    tags: ['docker', 'disk'],
  },
  { title: 'List failed services', body: 'systemctl --failed', language: 'bash', tags: ['health'] },
  { title: 'Count status codes', body: STATUS_CODE_SCRIPT, language: 'python', tags: ['logs'] },
  {
    title: 'Back up orders database',
    body: 'set -e\npg_dump -Fc {{database=orders}} > {{file=/tmp/orders.dump}}\nls -lh {{file}}',
    language: 'bash',
    tags: ['postgres'],
  },
];

export async function seedSnippets({ snippetLibrary }: AppServices): Promise<void> {
  // Fixed IDs keep two demo devices that sync at one set of snippets.
  await Promise.all(
    DEMO_SNIPPETS.map((content, index) =>
      snippetLibrary.saveSnippet(content, `demo-snippet-${index}`),
    ),
  );
}
