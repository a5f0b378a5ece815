import { expect } from '@playwright/test';
import type { PreviewApp } from './PreviewApp';

/** A row's accessibility label starts with the entry's name and a comma. */
export function getFileRow({ page }: PreviewApp, name: string) {
  const escapedName = name.replace(
    /[^\w\s]/g,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
  return page.getByRole('button', { name: new RegExp(`^${escapedName}, `) });
}

/** Opens a directory in the listing, or a file in the editor. */
export async function goToPath(app: PreviewApp, path: string) {
  await app.tapButton('Go to a path or bookmark');
  await app.fillField('Path', path);
  await app.tapButton('Go');
  await expect(app.page.getByRole('dialog', { name: 'Go to' })).toBeHidden();
}

export async function chooseFileAction(app: PreviewApp, name: string, action: string) {
  await app.tapButton(`Actions for ${name}`);
  await app.tapMenuItem(action);
}

export async function selectFiles(app: PreviewApp, [firstName, ...otherNames]: string[]) {
  await chooseFileAction(app, firstName, 'Select');
  for (const name of otherNames) {
    await getFileRow(app, name).tap();
  }
}

export function uploadFiles(app: PreviewApp, contentsByName: Record<string, string | Buffer>) {
  return app.pickFiles(() => app.tapButton('Upload'), contentsByName);
}

export async function filterFiles(app: PreviewApp, text: string) {
  if (app.isCompact) {
    await app.tapButton('Filter');
  }
  await app.page.getByRole('searchbox', { name: 'Filter this folder' }).fill(text);
}
