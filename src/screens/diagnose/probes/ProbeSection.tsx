import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { AppText, Icon, ListRow, Section } from '../../../components/ui';
import type { Diagnosis, DiagnosisState } from '../../../services/diagnose/Diagnosis';
import { formatCount } from '../../../utils/format';
import { ProbeRow } from './ProbeRow';
import { ProbeSheet } from './ProbeSheet';

const TITLE = 'Read-only probes';

interface Props {
  diagnosis: Diagnosis;
  /** Shows the rows only on request and while they run, to leave the space to the findings. */
  isCollapsible?: boolean;
}

function describeProgress({ phase, results }: DiagnosisState): string {
  const doneCount = results.filter(({ status }) => status === 'done').length;
  return phase === 'idle' && doneCount === 0
    ? formatCount(results.length, 'command')
    : `${doneCount} of ${results.length} done`;
}

export function ProbeSection({ diagnosis, isCollapsible }: Props): ReactNode {
  const state = useStore(diagnosis.store);
  const [isExpandedByUser, setIsExpandedByUser] = useState<boolean | null>(null);
  const [openTitle, setOpenTitle] = useState<string | null>(null);
  const isExpanded = !isCollapsible || (isExpandedByUser ?? state.phase === 'probing');
  const openResult = state.results.find(({ probe }) => probe.title === openTitle);
  const progress = describeProgress(state);
  return (
    <>
      <Section
        title={isCollapsible ? undefined : TITLE}
        accessory={
          <AppText variant="footnote" color="foregroundTertiary">
            {progress}
          </AppText>
        }
      >
        {isCollapsible && (
          <ListRow
            title={TITLE}
            subtitle={progress}
            aria-label={`${isExpanded ? 'Hide' : 'Show'} probes, ${progress}`}
            icon={ListChecks}
            accessory={
              <Icon
                icon={isExpanded ? ChevronUp : ChevronDown}
                size={18}
                color="foregroundTertiary"
              />
            }
            onPress={() => setIsExpandedByUser(!isExpanded)}
          />
        )}
        {isExpanded &&
          state.results.map(result => (
            <ProbeRow
              key={result.probe.title}
              result={result}
              onPress={() => setOpenTitle(result.probe.title)}
            />
          ))}
      </Section>
      {openResult && <ProbeSheet result={openResult} onClose={() => setOpenTitle(null)} />}
    </>
  );
}
