import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { FormTextField, Notice, Section, SelectField, TextField } from '../../../components/ui';
import { useRecords } from '../../../hooks/useRecords';
import { useServices } from '../../../hooks/useServices';
import { listJumpCandidates } from '../../../services/servers/jumpHosts';
import { sortServers } from '../../../services/servers/serverList';
import { formatAddress } from '../../../services/ssh/hostIdentity';
import { osFamilySchema } from '../../../types/server';
import { OS_FAMILIES } from '../osFamilies';
import { FieldRow, fieldWidths } from './FieldRow';
import type { ServerEditor } from './useServerEditor';

const OS_OPTIONS = osFamilySchema.options.map(value => ({
  value,
  label: OS_FAMILIES[value].label,
}));

interface Props {
  editor: ServerEditor;
}

function HostnameField({ editor: { form, destinationInput } }: Props): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: 'hostname' });
  return (
    <TextField
      ref={field.ref}
      label="Hostname"
      placeholder="DNS name or IP"
      keyboardType="ascii-capable"
      value={field.value}
      isInvalid={fieldState.invalid}
      onChangeText={destinationInput.handleChangeText}
      onBlur={() => {
        destinationInput.splitTypedText();
        field.onBlur();
      }}
      style={fieldWidths.wide}
    />
  );
}

function JumpHostField({ editor: { form, initialServer, destinationInput } }: Props): ReactNode {
  const servers = useRecords(useServices().servers);
  const { field, fieldState } = useController({ control: form.control, name: 'jumpServerId' });
  const serverOptions = useMemo(
    () =>
      sortServers(listJumpCandidates(initialServer.id, servers), 'name').map(server => ({
        value: server.id,
        label: server.name,
        detail: `${server.username}@${formatAddress(server)}`,
      })),
    [initialServer.id, servers],
  );
  return (
    <>
      <SelectField
        label="Jump host"
        placeholder="Unavailable"
        options={[{ value: null, label: 'None', detail: 'Connect directly' }, ...serverOptions]}
        value={field.value}
        errorMessage={fieldState.error?.message}
        onChange={field.onChange}
      />
      {destinationInput.unmatchedProxyJump !== null && field.value === null && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title="The command uses a jump host"
          message={`Add ${destinationInput.unmatchedProxyJump} as a server, then choose it here.`}
        />
      )}
    </>
  );
}

export function ConnectionSection({ editor }: Props): ReactNode {
  const { form } = editor;
  const { control } = form;
  const osFamily = useController({ control, name: 'osFamily' }).field;
  return (
    <Section
      title="Connection"
      footer={
        editor.isNew ? 'You can paste user@host:port or an ssh command into Hostname.' : undefined
      }
      isForm
    >
      <FieldRow form={form} names={['name']}>
        <FormTextField
          control={control}
          name="name"
          label="Name"
          placeholder="My server"
          errorMessage={null}
          style={fieldWidths.wide}
        />
        <SelectField
          label="OS family"
          options={OS_OPTIONS}
          value={osFamily.value}
          onChange={osFamily.onChange}
          style={fieldWidths.osFamily}
        />
      </FieldRow>
      <FieldRow form={form} names={['hostname', 'port']}>
        <HostnameField editor={editor} />
        <FormTextField
          control={control}
          name="port"
          label="Port"
          keyboardType="number-pad"
          selectTextOnFocus
          errorMessage={null}
          style={fieldWidths.port}
        />
      </FieldRow>
      <JumpHostField editor={editor} />
    </Section>
  );
}
