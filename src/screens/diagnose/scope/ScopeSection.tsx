import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import {
  AppText,
  Icon,
  Section,
  SegmentedControl,
  Sheet,
  Touchable,
  type Segment,
} from '../../../components/ui';
import type { ServerDiagnoses } from '../../../services/diagnose/ServerDiagnoses';
import type { DiagnosisScope, HostProfile, ScopeKind } from '../../../services/diagnose/types';
import { createThemedStyles, radius, spacing, TOUCH_TARGET } from '../../../theme';
import { ContainerPicker } from './ContainerPicker';
import { ServicePicker } from './ServicePicker';

const SCOPE_SEGMENTS: Segment<ScopeKind>[] = [
  { value: 'system', label: 'System' },
  { value: 'service', label: 'Service' },
  { value: 'container', label: 'Container' },
];

const SCOPE_DESCRIPTIONS: Record<ScopeKind, string> = {
  system: 'Checks load, memory, disks, failed services and recent errors.',
  service: 'Checks one service’s status and log, and the memory, disks and ports it needs.',
  container: 'Checks one container’s state, restarts and log, and the server’s resources.',
};

interface Props {
  diagnoses: ServerDiagnoses;
  profile: HostProfile;
  hasDescription: boolean;
  /** Shown at the end of the card. */
  children?: ReactNode;
}

export function ScopeSection({ diagnoses, profile, hasDescription, children }: Props): ReactNode {
  const styles = useStyles();
  const { scopeKind, diagnosesByKind } = useStore(diagnoses.store);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const scope = diagnosesByKind[scopeKind]?.scope;
  const name = scope && scope.kind !== 'system' ? scope.name : null;
  const pickerTitle = `Choose a ${scopeKind}`;

  function selectKind(kind: ScopeKind): void {
    diagnoses.selectScopeKind(kind);
    setIsPickerOpen(!diagnosesByKind[kind]);
  }

  function selectScope(newScope: DiagnosisScope): void {
    diagnoses.selectScope(newScope);
    setIsPickerOpen(false);
  }

  return (
    <>
      <Section title="Scope" isForm>
        <SegmentedControl
          accessibilityLabel="Scope"
          segments={SCOPE_SEGMENTS}
          value={scopeKind}
          onChange={selectKind}
          isStretched
          style={styles.segments}
        />
        {scopeKind !== 'system' && (
          <Touchable
            aria-label={name ? `${name}, choose another ${scopeKind}` : pickerTitle}
            onPress={() => setIsPickerOpen(true)}
            style={styles.nameField}
          >
            <AppText
              color={name ? 'foreground' : 'foregroundTertiary'}
              numberOfLines={2}
              style={styles.name}
            >
              {name ?? pickerTitle}
            </AppText>
            <Icon icon={ChevronsUpDown} size={16} color="foregroundTertiary" />
          </Touchable>
        )}
        {hasDescription && (
          <AppText variant="detail" color="foregroundSecondary">
            {SCOPE_DESCRIPTIONS[scopeKind]}
          </AppText>
        )}
        {children}
      </Section>
      {isPickerOpen && (
        <Sheet title={pickerTitle} hasOwnList onClose={() => setIsPickerOpen(false)}>
          {scopeKind === 'service' ? (
            <ServicePicker
              host={diagnoses.host}
              serviceManager={profile.serviceManager}
              onSelect={selectScope}
            />
          ) : (
            <ContainerPicker serverId={diagnoses.host.serverId} onSelect={selectScope} />
          )}
        </Sheet>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  segments: { marginHorizontal: -spacing.xs, marginTop: -spacing.xs },
  nameField: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
    backgroundColor: colors.controlBackground,
  },
  name: { flex: 1 },
}));
