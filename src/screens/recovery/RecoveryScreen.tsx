import Bug from 'lucide-react-native/icons/bug';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useState, type ReactNode } from 'react';
import { Button, EmptyState, Screen } from '../../components/ui';
import { useDialogs } from '../../hooks/useDialogs';
import { useServices } from '../../hooks/useServices';
import type { CrashReport } from '../../services/crashReports/CrashReports';

export interface RenderFailure {
  error: unknown;
  componentStack: string;
}

interface Props {
  failure: RenderFailure;
  onContinue(): void;
}

export function RecoveryScreen({ failure, onContinue }: Props): ReactNode {
  const { crashReports, platform } = useServices();
  const dialogs = useDialogs();
  const [report, setReport] = useState<CrashReport | null>(null);

  useEffect(() => {
    void crashReports.recordError(failure.error, failure.componentStack).then(setReport);
  }, [crashReports, failure]);

  function returnToServers(): void {
    // An open dialog belongs to a screen that is gone, and may be what failed to render.
    dialogs.cancelDialogs();
    onContinue();
  }

  return (
    <Screen titleBar={null}>
      <EmptyState
        icon={Bug}
        tone="warning"
        title="This screen stopped working"
        message="Your saved data is safe, and your terminals and transfers are still running."
      >
        <Button label="Back to servers" variant="primary" onPress={returnToServers} />
        {report && (
          <Button
            label="Share report"
            icon={Share}
            onPress={() => platform.system.shareText(report.text)}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
