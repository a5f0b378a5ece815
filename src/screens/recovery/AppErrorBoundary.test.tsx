import { renderAsync, screen, userEvent } from '@testing-library/react-native';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderWithServices } from '../../../test/support/renderWithServices';
import { AppProviders } from '../../components/AppProviders';
import { OverlayHost } from '../../components/dialogs/OverlayHost';
import { AppText, Button } from '../../components/ui';
import { useDialogs } from '../../hooks/useDialogs';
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

test('closes a dialog that failed to render', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  function FailingDetails() {
    throw new TypeError('render failed');
  }
  function Trigger() {
    const dialogs = useDialogs();
    const request = { title: 'Run?', confirmLabel: 'Run', details: <FailingDetails /> };
    return (
      <Button
        label="Open"
        onPress={() => {
          dialogs.confirmAction(request);
        }}
      />
    );
  }
  await renderAsync(
    <AppProviders services={await createTestServices()} onRestart={jest.fn()}>
      <AppErrorBoundary>
        <OverlayHost>
          <Trigger />
        </OverlayHost>
      </AppErrorBoundary>
    </AppProviders>,
  );
  await userEvent.press(screen.getByRole('button', { name: 'Open' }));
  await screen.findByRole('button', { name: 'Share report' });

  await userEvent.press(screen.getByRole('button', { name: 'Back to servers' }));

  expect(screen.getByRole('button', { name: 'Open' })).toBeVisible();
});
