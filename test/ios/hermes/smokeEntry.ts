import { SMOKE_CHECKS } from './smokeChecks';

const requireService = require.context('../../../src/services', true, /\/\w+\.ts$/);

/** Resolves the result of each operation by name, or the text of the error that it threw. */
async function collectResults(names: string[], runOperation: (name: string) => unknown) {
  const results: Record<string, unknown> = {};
  for (const name of names) {
    try {
      results[name] = await runOperation(name);
    } catch (error) {
      results[name] = `${error.stack}\n${error.cause ?? ''}`;
    }
  }
  return results;
}

async function printReport() {
  const loadErrors = await collectResults(requireService.keys(), modulePath => {
    requireService(modulePath);
  });
  const results = await collectResults(Object.keys(SMOKE_CHECKS), name => SMOKE_CHECKS[name]());
  console.log(JSON.stringify({ modulePaths: requireService.keys(), loadErrors, results }));
}

void printReport();
