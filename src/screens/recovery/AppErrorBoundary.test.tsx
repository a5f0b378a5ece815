import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderWithServices } from '../../../test/support/renderWithServices';
import { AppText } from '../../components/ui';
import { AppErrorBoundary } from './AppErrorBoundary';

async function renderFailedScreen() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const renderContent = jest.fn(() => {
    throw new TypeError('render failed');
  });
  const Content = () => renderContent();
  const services = await createTestServices();
  const user = await renderWithServices(
    <AppErrorBoundary>
      <Content />
    </AppErrorBoundary>,
    services,
  );
  const shareButton = await screen.findByRole('button', { name: 'Share report' });
  return { services, user, renderContent, shareButton };
}

test('shares the report when the user asks', async () => {
  const { services, user, shareButton } = await renderFailedScreen();

  await user.press(shareButton);

  expect(services.platform.system.sharedTexts).toEqual([expect.stringContaining('render failed')]);
});

test('shows the screens again', async () => {
  const { user, renderContent } = await renderFailedScreen();
  renderContent.mockReturnValue(<AppText>Recovered</AppText>);

  await user.press(screen.getByRole('button', { name: 'Back to servers' }));

  expect(screen.getByText('Recovered')).toBeVisible();
});
