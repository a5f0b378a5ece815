import Bug from 'lucide-react-native/icons/bug';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import {
  AppText,
  Button,
  ListRow,
  ScreenScrollView,
  Section,
  Sheet,
  Spinner,
  ToggleRow,
} from '../../../components/ui';
import { useDialogs } from '../../../hooks/useDialogs';
import { useServices } from '../../../hooks/useServices';
import type { CrashReport } from '../../../services/crashReports/CrashReports';
import { formatDateTime } from '../../../utils/format';

export function useCrashReportsSummary(): string {
  const { isEnabled } = useStore(useServices().crashReports.settings.store);
  return isEnabled ? 'Kept on this device' : 'Off';
}

function ReportSheet({ report, onClose }: { report: CrashReport; onClose(): void }): ReactNode {
  const { crashReports, platform } = useServices();
  const dialogs = useDialogs();
  const footer = (
    <>
      <Button
        label="Share report"
        icon={Share}
        variant="primary"
        onPress={() => platform.system.shareText(report.text).catch(dialogs.showError)}
      />
      <Button
        label="Delete report"
        icon={Trash}
        variant="destructiveTinted"
        onPress={() => crashReports.deleteReport(report.id).then(onClose, dialogs.showError)}
      />
    </>
  );
  return (
    <Sheet
      title="Crash report"
      subtitle="Sharing sends exactly this text."
      icon={Bug}
      tone="warning"
      footer={footer}
      onClose={onClose}
    >
      <AppText variant="monospaceSmall" color="foregroundSecondary" selectable>
        {report.text}
      </AppText>
    </Sheet>
  );
}

export function CrashReportsPane(): ReactNode {
  const { crashReports, platform } = useServices();
  const dialogs = useDialogs();
  const { isEnabled } = useStore(crashReports.settings.store);
  const { reports } = useStore(crashReports.store);
  const [openReport, setOpenReport] = useState<CrashReport | null>(null);

  useEffect(() => {
    crashReports.loadReports().catch(dialogs.showError);
  }, [crashReports, dialogs]);

  return (
    <>
      <ScreenScrollView>
        <Section footer="Secrets and server addresses are removed from a report, and it leaves this device only if you share it. Turning this off deletes all reports.">
          <ToggleRow
            title="Keep crash reports"
            icon={Bug}
            isOn={isEnabled}
            onChange={isOn => crashReports.setEnabled(isOn).catch(dialogs.showError)}
          />
        </Section>
        {isEnabled && (
          <Section title="Reports">
            {reports === null && <ListRow title="Loading reports…" accessory={<Spinner />} />}
            {reports?.length === 0 && (
              <ListRow
                title="No reports"
                subtitle="If something goes wrong, it shows up here."
                icon={CircleCheck}
                tone="neutral"
              />
            )}
            {reports?.map(report => (
              <ListRow
                key={report.id}
                title={report.text.split('\n')[0]}
                subtitle={formatDateTime(report.createdAt, platform.clock.getTime())}
                icon={Bug}
                tone="warning"
                onPress={() => setOpenReport(report)}
              />
            ))}
          </Section>
        )}
      </ScreenScrollView>
      {openReport && <ReportSheet report={openReport} onClose={() => setOpenReport(null)} />}
    </>
  );
}
