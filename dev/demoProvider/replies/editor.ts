import type { Fixture } from '@copilotkit/aimock';

const PROXY_ANSWER = `## This passes API requests to the orders service

\`proxy_pass\` forwards everything under \`/api/\` to port 8080 on this server, and \`proxy_set_header\` keeps the host name that the client asked for. If the service is silent for longer than \`proxy_read_timeout\`, the client gets a **504**.

After you save a change, check the configuration:

\`\`\`bash
sudo nginx -t
\`\`\`
Risk: read-only`;

export const EDITOR_REPLIES: Fixture[] = [
  {
    match: { userMessage: /^Explain this part of the file nginx\.conf.*proxy_/s },
    response: { content: PROXY_ANSWER },
  },
];
