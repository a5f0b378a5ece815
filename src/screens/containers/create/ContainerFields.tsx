import type { ReactNode } from 'react';
import { Controller, type Control } from 'react-hook-form';
import { FormTextField, Section, SelectField } from '../../../components/ui';
import type { NewContainer } from '../../../services/containers/newContainer';
import { PortRows, VariableRows } from './FieldRows';

const RESTART_OPTIONS: { value: NewContainer['restartPolicy']; label: string; detail: string }[] = [
  { value: 'no', label: 'Never', detail: 'Stays stopped after it exits' },
  { value: 'on-failure', label: 'On failure', detail: 'Restarts after it exits with an error' },
  { value: 'unless-stopped', label: 'Unless stopped', detail: 'Restarts until you stop it' },
  { value: 'always', label: 'Always', detail: 'Even a stopped one returns after a reboot' },
];

export function ContainerFields({ control }: { control: Control<NewContainer> }): ReactNode {
  return (
    <>
      <Section isForm>
        <FormTextField
          control={control}
          name="image"
          label="Image"
          placeholder="nginx:1.27-alpine"
          isCode
        />
        <FormTextField control={control} name="name" label="Name" placeholder="Optional" isCode />
        <Controller
          control={control}
          name="restartPolicy"
          render={({ field }) => (
            <SelectField
              label="Restart policy"
              options={RESTART_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Section>
      <Section
        title="Ports"
        footer="A server port is open to the network. To keep it private, enter it as 127.0.0.1:8080."
        isForm
      >
        <PortRows control={control} />
      </Section>
      <Section title="Environment" isForm>
        <VariableRows control={control} />
      </Section>
    </>
  );
}
