import type { Fixture } from '@copilotkit/aimock';
import { DEFAULT_INSTRUCTIONS } from '../../../src/services/ai/conversation/systemPrompts';

const LARGEST_FILES_SCRIPT = `\`\`\`bash
directory={{directory=/var}}
count={{count=10}}

# Largest first, on one file system
sudo du -axh "$directory" 2>/dev/null | sort -rh | head -n "$count"
\`\`\``;

const REVISED_DISK_SCRIPT = `\`\`\`bash
df -h -x tmpfs

echo "Inodes:"
df -i -x tmpfs
\`\`\``;

const NGINX_TYPO_ANSWER = `## A directive is misspelled

Line 6 of \`shop.conf\` says \`proxy_read_timout\`, which should be \`proxy_read_timeout\`. nginx still runs with its old configuration, but the next restart will fail.

Correct the spelling, then test again:

\`\`\`bash
sudo sed -i 's/proxy_read_timout/proxy_read_timeout/' /etc/nginx/sites-enabled/shop.conf && sudo nginx -t
\`\`\`
Risk: changes server`;

const UNREACHABLE_ANSWER = `## The server didn’t answer

The snippet never ran, because no SSH connection could be opened.

- Check that the machine is on. If it supports Wake-on-LAN, wake it from the server list.
- Check your VPN, and that a firewall allows its SSH port.`;

function createFixture(
  purpose: 'snippet' | 'explain',
  userMessage: RegExp,
  content: string,
): Fixture {
  return {
    match: { systemMessage: DEFAULT_INSTRUCTIONS[purpose], userMessage },
    response: { content },
  };
}

export const SNIPPET_REPLIES: Fixture[] = [
  createFixture('snippet', /df -h -x tmpfs/, REVISED_DISK_SCRIPT),
  createFixture('snippet', /large|big/i, LARGEST_FILES_SCRIPT),
  createFixture('explain', /proxy_read_timout/, NGINX_TYPO_ANSWER),
  createFixture('explain', /Result: Failed: (Connection|Server unreachable)/, UNREACHABLE_ANSWER),
];
