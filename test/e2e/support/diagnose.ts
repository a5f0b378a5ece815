import { agreeToSend } from './ai';
import { expect } from './fixtures';
import type { PreviewApp } from './PreviewApp';

export function getFinding({ page }: PreviewApp, title: string) {
  return page.getByRole('group', { name: title });
}

/** The composer's button reads Stop until the reply has ended. */
export function waitForFindings(app: PreviewApp) {
  return expect(app.getButton('Send')).toBeVisible();
}

/** The first diagnosis after a launch, which the demo provider needs consent for. */
export async function runFirstDiagnosis(app: PreviewApp) {
  await app.tapButton('Diagnose');
  await agreeToSend(app);
  await waitForFindings(app);
}

export async function openProbe(app: PreviewApp, title: string) {
  if (app.isCompact) {
    await app.tapButton(/^Show probes/);
  }
  await app.tapButton(new RegExp(`^${title},`));
}
