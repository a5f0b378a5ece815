import type { Fixture } from '@copilotkit/aimock';
import { DEFAULT_INSTRUCTIONS } from '../../../src/services/ai/conversation/systemPrompts';

const LOG_PERMISSION_ANSWER = `## The service can’t write to its log file

\`orders-api\` stops during startup because opening \`api.log\` fails with **permission denied**.

- Log rotation recreated the file at midnight with \`root\` as its owner.
- The previous log belongs to \`orders\`, so that is most likely the service account.

\`\`\`bash
sudo chown orders:orders \\
  /var/log/orders/api.log &&
sudo systemctl restart orders-api
\`\`\`
Risk: changes server

### Stop it happening again

Add \`create 0640 orders orders\` to the logrotate rule, so each new file is owned by the service account.`;

const FAILED_SERVICE_ANSWER = `## orders-api is down

The service exited during startup, so nginx answers \`/api/\` with **502 Bad Gateway**. Its own log will say why:

\`\`\`bash
journalctl -u orders-api -n 8 -o cat --no-pager
\`\`\`
Risk: read-only`;

const FULL_DISK_ANSWER = `## /var is almost full

Above 90%, logs and databases may soon fail to write. The root file system has enough space.

Find the folders that use the most:

\`\`\`bash
sudo du -xh -d 2 /var | sort -rh | head -n 10
\`\`\`
Risk: read-only`;

const LOGROTATE_ANSWER = `## Let logrotate set the owner

Use this rule in \`/etc/logrotate.d/orders\`:

\`\`\`text
/var/log/orders/*.log {
  daily
  rotate 14
  create 0640 orders orders
}
\`\`\`

The [logrotate manual](https://man7.org/linux/man-pages/man8/logrotate.8.html) describes each option.`;

const VERIFICATION_ANSWER = `## Check the service’s state

It should now be **active (running)**.

\`\`\`bash
systemctl status orders-api --no-pager
\`\`\`
Risk: read-only`;

function createFixture(userMessage: RegExp, content: string): Fixture {
  return {
    match: { systemMessage: DEFAULT_INSTRUCTIONS.explain, userMessage },
    response: { content },
  };
}

export const EXPLANATION_REPLIES: Fixture[] = [
  createFixture(/EACCES/, LOG_PERMISSION_ANSWER),
  createFixture(/orders-api.*fail|Active: failed|status=1\/FAILURE|" 502 /i, FAILED_SERVICE_ANSWER),
  createFixture(/9\d% \/var/, FULL_DISK_ANSWER),
  createFixture(/^[^<]*(?:logrotate|rule|prevent|again)/i, LOGROTATE_ANSWER),
  createFixture(/^[^<]*(?:check|verify|work|fixed)/i, VERIFICATION_ANSWER),
];
