import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { FormTextField, Section, Toggle } from '../../../components/ui';
import { FieldRow, fieldWidths } from './FieldRow';
import type { EditorForm } from './useServerEditor';

export function WakeOnLanSection({ form }: { form: EditorForm }): ReactNode {
  const { control } = form;
  const { field } = useController({
    control,
    name: 'wolAuthorized',
    rules: { deps: 'macAddress' },
  });
  return (
    <Section
      title="Wake-on-LAN"
      footer="Wakes the server from the list, while this device is on its Wi-Fi network."
      isForm
    >
      <Toggle label="Allow Wake-on-LAN" isOn={field.value} onChange={field.onChange} />
      <FieldRow form={form} names={['macAddress', 'broadcast']}>
        <FormTextField
          control={control}
          name="macAddress"
          label="MAC address"
          placeholder={field.value ? 'Required' : 'Optional'}
          isCode
          errorMessage={null}
          style={fieldWidths.macAddress}
        />
        <FormTextField
          control={control}
          name="broadcast"
          label="Broadcast address"
          placeholder="Automatic"
          isCode
          keyboardType="numbers-and-punctuation"
          errorMessage={null}
          style={fieldWidths.ipAddress}
        />
      </FieldRow>
    </Section>
  );
}
