import type { SnippetContent } from '../../types/snippet';

/** Read-only snippets that an empty library offers. */
export const STARTER_SNIPPETS: SnippetContent[] = [
  { title: 'Check disk space', body: 'df -h', language: 'sh', tags: ['disk', 'health'] },
  { title: 'Show load and memory', body: 'uptime && free -m', language: 'sh', tags: ['health'] },
  {
    title: 'List failed services',
    body: 'systemctl --failed --no-pager',
    language: 'sh',
    tags: ['health'],
  },
  {
    title: 'Show a service’s log',
    body: 'journalctl -u {{service=ssh}} -n {{lines=50}} --no-pager',
    language: 'sh',
    tags: ['logs'],
  },
];
