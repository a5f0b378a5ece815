import { createTestPlatform } from '../../test/support/createTestPlatform';
import { createAppServices } from './createAppServices';

test('leaves no timer running after a failed launch', async () => {
  const platform = await createTestPlatform();
  const executeStatement = platform.database.executeStatement.bind(platform.database);
  platform.database.executeStatement = (sql, parameters) =>
    parameters?.includes('snippet')
      ? Promise.reject(new Error('disk I/O error'))
      : executeStatement(sql, parameters);
  jest.useFakeTimers();

  await expect(createAppServices(platform)).rejects.toThrow('disk I/O error');

  expect(jest.getTimerCount()).toBe(0);
});
