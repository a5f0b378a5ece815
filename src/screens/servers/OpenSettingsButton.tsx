import type { ReactNode } from 'react';
import { Button } from '../../components/ui';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';

export function OpenSettingsButton(): ReactNode {
  const { system } = useServices().platform;
  const [openSettings] = useAsyncAction(() => system.openSettings());
  return <Button label="Open Settings" variant="primary" isCompact onPress={openSettings} />;
}
