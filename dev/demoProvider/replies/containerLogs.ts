import type { Fixture } from '@copilotkit/aimock';
import { DEFAULT_INSTRUCTIONS } from '../../../src/services/ai/conversation/systemPrompts';

const POOL_ANSWER = `## The database pool runs out

A query on \`order_items\` takes **1840 ms**, so all 20 connections are in use. The next checkout waits 5 seconds for one and fails with a 503.

The query probably lacks an index. Check whether the last migration finished:

\`\`\`bash
docker logs --tail 20 db-migrate
\`\`\`
Risk: read-only`;

const CRASH_LOOP_ANSWER = `## The container lacks a setting

The mailer exits at each start because \`SMTP_HOST\` is not set, and its restart policy starts it again. Add the variable to its Compose file. This lists the variables that it has now:

\`\`\`bash
docker inspect --format '{{json .Config.Env}}' mail-worker
\`\`\`
Risk: read-only`;

const LOCK_TIMEOUT_ANSWER = `## The migration could not get its lock

\`0042_order_items_index\` waited for a lock on a busy table and was cancelled, so the index does not exist. Run it again when traffic is low:

\`\`\`bash
docker start db-migrate
\`\`\`
Risk: changes server`;

const ANSWERS: [RegExp, string][] = [
  [/no connection available/, POOL_ANSWER],
  [/SMTP_HOST is not set/, CRASH_LOOP_ANSWER],
  [/due to lock timeout/, LOCK_TIMEOUT_ANSWER],
];

export const CONTAINER_LOG_REPLIES: Fixture[] = ANSWERS.map(([userMessage, content]) => ({
  match: { systemMessage: DEFAULT_INSTRUCTIONS.explain, userMessage },
  response: { content },
}));
