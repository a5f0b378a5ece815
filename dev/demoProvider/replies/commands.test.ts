import { addDemoServer } from '../../../test/support/addDemoServer';
import { createTestServices } from '../../../test/support/createTestServices';
import { POSIX_COMMANDS, POSIX_EXAMPLES } from './commands';

const EXAMPLE_REQUESTS = [
  ...POSIX_EXAMPLES,
  'delete /tmp/x',
  'make a folder named reports',
  'create a file named notes.txt',
];

test.each(POSIX_EXAMPLES)('has a reply for the suggestion %j', example => {
  expect(POSIX_COMMANDS.some(({ request }) => request.test(example))).toBe(true);
});

test.each(POSIX_COMMANDS)(
  '$command succeeds on the in-memory demo server',
  async ({ request, command }) => {
    const services = await createTestServices();
    const connection = await services.connections.connectServer((await addDemoServer(services)).id);
    const argument =
      EXAMPLE_REQUESTS.map(example => request.exec(example)?.[1]).find(Boolean) ?? '';

    const result = await services.remote.runScript(connection, command.replace('$1', argument));

    expect(result).toMatchObject({ exitCode: 0, stderr: '' });
  },
);
