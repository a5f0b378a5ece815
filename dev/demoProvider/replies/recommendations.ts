import type { Fixture } from '@copilotkit/aimock';
import { DEFAULT_INSTRUCTIONS } from '../../../src/services/ai/conversation/systemPrompts';

const FULL_DISK_ANSWER = `## Free up space on /var first

\`/var\` is **93% full**. Logs and databases stop writing when it fills, so find out what is using it:

\`\`\`bash
sudo du -xh -d 2 /var | sort -rh | head
\`\`\`
Risk: read-only

### Cap the journal

Old journal entries are usually the safest space to reclaim.

\`\`\`bash
sudo journalctl --vacuum-size=500M
\`\`\`
Risk: destructive

### Keep an eye on memory

CPU recovered after the burst of traffic, but memory stayed about **1 GB higher**. If it climbs again with the next burst, look for a leak.`;

const BUSY_CPU_ANSWER = `## The CPU has little headroom

Usage stays **above 80%**, so a burst of work would have to queue. See which processes use it:

\`\`\`bash
ps aux --sort=-%cpu | head
\`\`\`
Risk: read-only`;

const HEALTHY_ANSWER = `## This server looks healthy

Usage is steady and leaves plenty of headroom. There is nothing to change now.`;

const systemMessage = DEFAULT_INSTRUCTIONS.optimize;

export const RECOMMENDATION_REPLIES: Fixture[] = [
  {
    match: { systemMessage, userMessage: /Fullest file system: latest 93%/ },
    response: { content: FULL_DISK_ANSWER },
  },
  {
    match: { systemMessage, userMessage: /CPU: .* average [89]\d%/ },
    response: { content: BUSY_CPU_ANSWER },
  },
  { match: { systemMessage }, response: { content: HEALTHY_ANSWER } },
];
