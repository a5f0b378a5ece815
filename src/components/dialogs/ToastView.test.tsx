import { createTestServices } from '../../../test/support/createTestServices';
import { renderWithServices } from '../../../test/support/renderWithServices';
import { VisibilityContext } from '../../hooks/useIsVisible';
import { ToastView } from './ToastView';

afterEach(() => jest.useRealTimers());

test.each([
  ['expires while visible', true, 1],
  ['does not expire behind the lock', false, 0],
])('an error %s', async (_title, isVisible, expectedCallCount) => {
  const services = await createTestServices();
  const onExpire = jest.fn();
  jest.useFakeTimers();
  await renderWithServices(
    <VisibilityContext value={isVisible}>
      <ToastView toast={{ title: 'Disconnected', isError: true }} onExpire={onExpire} />
    </VisibilityContext>,
    services,
  );

  jest.advanceTimersByTime(60_000);

  expect(onExpire).toHaveBeenCalledTimes(expectedCallCount);
});
