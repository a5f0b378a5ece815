import { LLMock, type Fixture } from '@copilotkit/aimock';
import { COMMAND_REPLIES } from './replies/commands';
import { CONTAINER_LOG_REPLIES } from './replies/containerLogs';
import { DIAGNOSIS_REPLIES } from './replies/diagnoses';
import { EDITOR_REPLIES } from './replies/editor';
import { EXPLANATION_REPLIES } from './replies/explanations';
import { RECOMMENDATION_REPLIES } from './replies/recommendations';
import { SNIPPET_REPLIES } from './replies/snippets';

/** Together, about the speed of a hosted model. */
const CHUNK_LENGTH = 10;
const CHUNK_DELAY_MS = 20;

const FALLBACK_REPLY: Fixture = {
  match: { predicate: () => true },
  response: {
    content: `## No scripted answer for this

The demo provider is **scripted**: it knows only the demo servers. To see it at work, run \`journalctl -u orders-api\` on web-01, select the output and tap Explain.

For real answers, add a provider under Settings.`,
  },
};

/** The first match wins. */
const REPLIES: Fixture[] = [
  ...DIAGNOSIS_REPLIES,
  ...SNIPPET_REPLIES,
  ...RECOMMENDATION_REPLIES,
  ...COMMAND_REPLIES,
  ...CONTAINER_LOG_REPLIES,
  ...EDITOR_REPLIES,
  ...EXPLANATION_REPLIES,
  FALLBACK_REPLY,
];

/** Starts the scripted LLM server on a free loopback port. */
export async function startDemoProvider(chunkDelayMs = CHUNK_DELAY_MS): Promise<LLMock> {
  const provider = new LLMock({
    host: '127.0.0.1',
    port: 0,
    chunkSize: CHUNK_LENGTH,
    latency: chunkDelayMs,
  });
  provider.addFixtures(REPLIES);
  await provider.start();
  return provider;
}
