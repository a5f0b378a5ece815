import { LLMock } from '@copilotkit/aimock';
import {
  agreeToSend,
  buildProviderRecords,
  explainTerminalOutput,
  openAskAi,
  sendAiMessage,
} from '../e2e/support/ai';
import { expect, test } from '../e2e/support/fixtures';
import type { PreviewApp } from '../e2e/support/PreviewApp';
import { typeInTerminal, waitForShellPrompt, waitForTerminalText } from '../e2e/support/terminal';
import { captureScreen } from './captureScreen';

/** The heights of the docked keyboards, in points. The app shrinks by as much while one is open. */
const PHONE_KEYBOARD_HEIGHT = 302;
const IPAD_KEYBOARD_HEIGHT = 378;

async function captureWithKeyboard(app: PreviewApp, name: string) {
  const { width, height } = app.page.viewportSize()!;
  const keyboardHeight = app.isCompact ? PHONE_KEYBOARD_HEIGHT : IPAD_KEYBOARD_HEIGHT;
  await app.page.setViewportSize({ width, height: height - keyboardHeight });
  await captureScreen(app, name);
  await app.page.setViewportSize({ width, height });
}

async function captureReply(app: PreviewApp, request: string, expectedText: string, name: string) {
  await sendAiMessage(app, request);
  await expect(app.page.getByText(expectedText).first()).toBeVisible();
  await expect(app.getButton('Send')).toBeVisible();
  await captureScreen(app, name);
}

test('Ask AI', async ({ app }) => {
  await app.launch();
  await openAskAi(app, 'web-01');
  await captureScreen(app, 'ai-ask-empty');
  await captureWithKeyboard(app, 'ai-ask-empty-keyboard');
  await sendAiMessage(app, 'show the 5 largest files in /var');
  await captureScreen(app, 'ai-consent');
  await agreeToSend(app);
  await expect(app.getButton('Run')).toBeVisible();
  await captureScreen(app, 'ai-review');
  await captureWithKeyboard(app, 'ai-review-keyboard');
  await app.page.getByRole('textbox', { name: 'Message to AI' }).fill('only log files');
  await captureWithKeyboard(app, 'ai-refine-keyboard');
  await app.tapButton('Edit');
  await captureWithKeyboard(app, 'ai-edit-keyboard');
  await app.tapButton(/View what was sent/);
  await captureScreen(app, 'ai-sent-request');
  await app.tapButton('Close', app.page.getByRole('dialog'));
  await captureReply(app, 'write a poem', 'has no reply', 'ai-text-reply');
  await captureReply(app, 'delete the old release builds', 'Destructive', 'ai-destructive');
  await app.tapButton('Run');
  await captureScreen(app, 'ai-second-confirmation');
});

test('Ask AI failures', async ({ app }) => {
  const provider = new LLMock({ host: '127.0.0.1', port: 0 }).addFixtures([
    {
      match: { userMessage: 'clean' },
      response: { content: '```bash\nrm -rf /var/', finishReason: 'length' },
    },
    {
      match: { userMessage: 'database' },
      response: {
        content: '```bash\npsql postgres://orders:[REDACTED]@db/orders\n```\nOpens the database.',
      },
    },
    {
      match: { userMessage: 'uptime' },
      response: { error: { message: 'Incorrect API key provided.' }, status: 401 },
    },
  ]);
  await app.launch({
    records: buildProviderRecords(await provider.start(), { label: 'OpenAI', model: 'gpt-4.1' }),
  });
  await openAskAi(app, 'web-01');
  await captureReply(app, 'clean the cache', 'The answer was cut off', 'ai-truncated');
  await captureReply(app, 'open the database', 'with the real value', 'ai-placeholder');
  await captureReply(app, 'show the uptime', 'API key not accepted', 'ai-error');
  await provider.stop();
});

test('Explain', async ({ app }) => {
  await app.launch();
  await app.openServer('web-01');
  await waitForShellPrompt(app);
  await typeInTerminal(app, 'journalctl -u orders-api -n 8 -o cat\n');
  await waitForTerminalText(app, 'EACCES');
  await explainTerminalOutput(app, /^Error: EACCES/);
  await app.tapButton('Don’t send');
  await captureScreen(app, 'ai-explain-declined');
  await app.tapButton('Review and send');
  await agreeToSend(app);
  await expect(app.getButton('Copy answer')).toBeVisible();
  await captureScreen(app, 'ai-explain');
  await sendAiMessage(app, 'What should the logrotate rule be?');
  await expect(app.getButton('Copy answer')).toHaveCount(2);
  await captureScreen(app, 'ai-explain-follow-up');
  await app.page.getByRole('link', { name: 'logrotate manual' }).tap();
  await captureScreen(app, 'ai-link');
});

test('providers', async ({ app }) => {
  await app.launch();
  await app.openSettingsSection('AI providers');
  await captureScreen(app, 'ai-providers');
  await app.tapButton(/^Scripted demo/);
  await app.tapButton('Test provider');
  await expect(app.page.getByText('Provider works')).toBeVisible();
  await captureScreen(app, 'ai-provider-test');
  await app.tapButton('Choose a model');
  await expect(app.page.getByRole('radio').first()).toBeVisible();
  await captureScreen(app, 'ai-provider-models');
});

test('first provider', async ({ app }) => {
  await app.launch({ scenario: 'fresh' });
  await app.openSettingsSection('AI providers');
  await captureScreen(app, 'ai-providers-empty');
  await app.tapButton('Add provider');
  await captureScreen(app, 'ai-provider-new');
  await app.page.getByRole('checkbox', { name: 'Ollama' }).tap();
  await app.fillField('Base URL', 'http://nas.example.com:11434');
  await app.tapButton('Save');
  await captureScreen(app, 'ai-provider-invalid');
});
