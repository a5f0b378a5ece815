import { LLMock } from '@copilotkit/aimock';

/** Starts the scripted LLM server on a free loopback port. */
export async function startDemoProvider(): Promise<LLMock> {
  const provider = new LLMock({ host: '127.0.0.1', port: 0 });
  await provider.start();
  return provider;
}
