import { MAX_OUTGOING_LENGTH } from '../ai/conversation/outgoingText';
import { allocateLengths, buildProbeReport } from './probeReport';
import type { Probe, ProbeResult } from './types';

function buildResult(stdout: string, keptPart?: Probe['keptPart']): ProbeResult {
  const probe = { title: 'Probe', command: 'probe', keptPart };
  return { probe, status: 'done', stdout, stderr: '', exitCode: 0, usedSudo: false };
}

async function buildReportText(results: ProbeResult[]) {
  return (await buildProbeReport(results)).text;
}

function createLines(label: string) {
  return Array.from({ length: 5000 }, (_, index) => `${label} number ${index}.`).join('\n');
}

test('passes on the share that a short output does not need', () => {
  expect(allocateLengths([900, 20, 5000], 1000)).toEqual([490, 20, 490]);
});

test('fills the limit without exceeding it', async () => {
  const report = await buildProbeReport([
    buildResult(createLines('a')),
    buildResult(createLines('b'), 'tail'),
  ]);

  expect(report.text).toHaveLength(MAX_OUTGOING_LENGTH);
  expect(report.isTruncated).toBe(true);
});

test('keeps a short output whole between long ones', async () => {
  const outputs = [createLines('a'), '/dev/vda1 100% /', createLines('b')];

  expect(await buildReportText(outputs.map(output => buildResult(output)))).toContain(
    '/dev/vda1 100% /',
  );
});

test('keeps the start of a table', async () => {
  const { text } = await buildProbeReport([buildResult(createLines('row'))]);

  expect(text).toContain('row number 0.');
  expect(text).not.toContain('row number 4999.');
});

test('keeps the end of a log', async () => {
  const { text } = await buildProbeReport([buildResult(createLines('entry'), 'tail')]);

  expect(text).toContain('entry number 4999.');
  expect(text).not.toContain('entry number 0.');
});

test('redacts a secret whose name is beyond the cut', async () => {
  const secret = 'q7'.repeat(100);
  const log = `${createLines('old')}\nDB_PASSWORD=${secret}\n${'a newer line\n'.repeat(910)}`;

  expect(await buildReportText([buildResult(log, 'tail')])).not.toContain('q7q7');
});

test('tells the model that a denied probe is incomplete', async () => {
  const result: ProbeResult = { ...buildResult('4.0K /var'), status: 'denied' };

  expect(await buildReportText([result])).toContain(
    'permission denied, so the output is incomplete',
  );
});

test('repeated errors do not crowd out the output', async () => {
  const result = { ...buildResult('41G /var/tmp'), stderr: 'du: Permission denied\n'.repeat(2000) };

  expect(await buildReportText([result])).toContain('41G /var/tmp');
});

test('measures a share after redaction', async () => {
  const log = `API_TOKEN=${'q7'.repeat(20)} was refused\n`.repeat(900);

  expect(await buildReportText([buildResult(log, 'tail')])).toHaveLength(MAX_OUTGOING_LENGTH);
});

test('keeps a full disk that is listed after many mounts', async () => {
  const table = `Filesystem\n${'tmpfs 1G 0 1G 0% /run/pod\n'.repeat(900)}/dev/sdb 9G 9G 0 100% /data\n`;
  const result = {
    ...buildResult(table),
    probe: { title: 'Disk', command: 'df', isUsageTable: true },
  };

  expect(await buildReportText([result])).toContain('Filesystem\n/dev/sdb 9G 9G 0 100% /data');
});

test('lets other tasks run between two probes', async () => {
  const runOtherTask = jest.fn();
  const report = buildProbeReport([buildResult('first'), buildResult('second')]);
  setTimeout(runOtherTask, 0);

  await report;

  expect(runOtherTask).toHaveBeenCalled();
});
