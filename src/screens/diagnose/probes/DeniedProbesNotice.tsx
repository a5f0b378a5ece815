import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { Button, ErrorNotice, Notice } from '../../../components/ui';
import { formatCount } from '../../../utils/format';
import { useDiagnosis, type DiagnosisProps } from '../useDiagnosis';

/** Offers to repeat the denied probes with sudo. Renders nothing if none was denied. */
export function DeniedProbesNotice({ diagnosis, prompts }: DiagnosisProps): ReactNode {
  const { phase, results, sudoError, canStartProbes } = useDiagnosis(diagnosis);
  const deniedTitles = results
    .filter(({ status, usedSudo }) => status === 'denied' && !usedSudo)
    .map(({ probe }) => probe.title);
  if (phase !== 'reported' || deniedTitles.length === 0) {
    return null;
  }
  const button = (
    <Button
      label="Repeat with sudo"
      isCompact
      isDisabled={!canStartProbes}
      onPress={() => diagnosis.repeatWithSudo(prompts)}
    />
  );
  if (sudoError) {
    return <ErrorNotice error={sudoError}>{button}</ErrorNotice>;
  }
  return (
    <Notice
      tone="warning"
      icon={LockKeyhole}
      title={`${formatCount(deniedTitles.length, 'probe')} denied`}
      message={deniedTitles.join(', ')}
    >
      {button}
    </Notice>
  );
}
