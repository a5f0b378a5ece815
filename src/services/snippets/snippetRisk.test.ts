import { buildSnippet } from '../../../test/support/batchRuns';
import type { SnippetLanguage } from '../../types/snippet';
import { createStepDraft } from '../batch/stepDraft';
import { classifyScript } from './snippetRisk';
import { STARTER_SNIPPETS } from './starterSnippets';

test.each(STARTER_SNIPPETS)('rates the starter "$title" read-only', content => {
  expect(createStepDraft(buildSnippet(content)).risk?.level).toBe('readOnly');
});

test('classifies a snippet with its values filled in', () => {
  const snippet = buildSnippet({ body: 'systemctl {{action=status}}' });

  expect(createStepDraft(snippet).risk?.level).toBe('readOnly');
  expect(createStepDraft(snippet, new Map([['action', 'poweroff']])).risk?.level).toBe(
    'destructive',
  );
});

test.each<[SnippetLanguage, string]>([
  ['python', 'import shutil\nshutil.rmtree("/srv/app")'],
  ['python', 'import os\nos.system("rm -rf /srv/app")'],
  ['perl', 'system("rm -rf /srv/app");'],
  ['ruby', 'FileUtils.rm_rf("/srv/app")'],
  ['javascript', 'fs.rmSync("/srv/app", { recursive: true })'],
  ['powershell', 'Remove-Item -Recurse -Force C:\\app'],
  ['python', '#!/bin/sh\nrm -rf /srv/app'],
  ['bash', '#!/usr/bin/env fish\nrm -rf /srv/app'],
  ['bash', '#!/bin/rm -rf /srv/app\nuptime'],
])('rates a %s snippet destructive: %j', (language, script) => {
  expect(classifyScript(script, language).level).toBe('destructive');
});

test('never rates code in another language read-only', () => {
  expect(classifyScript('print(1)', 'python').level).toBe('mutating');
});
