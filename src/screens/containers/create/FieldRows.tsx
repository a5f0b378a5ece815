import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Controller, useFieldArray, useFormState, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  FieldError,
  FormTextField,
  IconButton,
  Row,
  SelectField,
} from '../../../components/ui';
import type { NewContainer } from '../../../services/containers/newContainer';
import { spacing } from '../../../theme';

const PROTOCOL_OPTIONS = [
  { value: 'tcp', label: 'TCP' },
  { value: 'udp', label: 'UDP' },
];

interface RemovableRowProps {
  removeLabel: string;
  errorMessage?: string;
  onRemove(): void;
  children: ReactNode;
}

/** Its fields are too narrow for their errors, so the first error goes below the row. */
function RemovableRow({
  removeLabel,
  errorMessage,
  onRemove,
  children,
}: RemovableRowProps): ReactNode {
  return (
    <View style={styles.rowWithError}>
      <Row gap={0} style={styles.row}>
        <Row style={styles.fields}>{children}</Row>
        <IconButton icon={CircleMinus} accessibilityLabel={removeLabel} onPress={onRemove} />
      </Row>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </View>
  );
}

function AddButton({ label, onPress }: { label: string; onPress(): void }): ReactNode {
  return (
    <Button
      label={label}
      icon={Plus}
      variant="tinted"
      isCompact
      onPress={onPress}
      style={styles.add}
    />
  );
}

export function PortRows({ control }: { control: Control<NewContainer> }): ReactNode {
  const { fields, append, remove } = useFieldArray({ control, name: 'ports' });
  const errors = useFormState({ control, name: 'ports' }).errors.ports;
  return (
    <View style={styles.rows}>
      {fields.map(({ id }, index) => (
        <RemovableRow
          key={id}
          removeLabel={`Remove port ${index + 1}`}
          errorMessage={(errors?.[index]?.host ?? errors?.[index]?.container)?.message}
          onRemove={() => remove(index)}
        >
          <FormTextField
            control={control}
            name={`ports.${index}.host`}
            label="Server port"
            placeholder="8080"
            keyboardType="numbers-and-punctuation"
            errorMessage={null}
            style={styles.field}
          />
          <FormTextField
            control={control}
            name={`ports.${index}.container`}
            label="Container port"
            placeholder="80"
            keyboardType="number-pad"
            errorMessage={null}
            style={styles.field}
          />
          <Controller
            control={control}
            name={`ports.${index}.protocol`}
            render={({ field }) => (
              <SelectField
                label="Protocol"
                options={PROTOCOL_OPTIONS}
                value={field.value}
                onChange={field.onChange}
                style={styles.protocol}
              />
            )}
          />
        </RemovableRow>
      ))}
      <AddButton
        label="Add port"
        onPress={() => append({ host: '', container: '', protocol: 'tcp' })}
      />
    </View>
  );
}

export function VariableRows({ control }: { control: Control<NewContainer> }): ReactNode {
  const { fields, append, remove } = useFieldArray({ control, name: 'variables' });
  const errors = useFormState({ control, name: 'variables' }).errors.variables;
  return (
    <View style={styles.rows}>
      {fields.map(({ id }, index) => (
        <RemovableRow
          key={id}
          removeLabel={`Remove variable ${index + 1}`}
          errorMessage={(errors?.[index]?.name ?? errors?.[index]?.value)?.message}
          onRemove={() => remove(index)}
        >
          <FormTextField
            control={control}
            name={`variables.${index}.name`}
            label="Variable"
            placeholder="TZ"
            isCode
            errorMessage={null}
            style={styles.field}
          />
          <FormTextField
            control={control}
            name={`variables.${index}.value`}
            label="Value"
            placeholder="UTC"
            isCode
            errorMessage={null}
            style={styles.field}
          />
        </RemovableRow>
      ))}
      <AddButton label="Add variable" onPress={() => append({ name: '', value: '' })} />
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.md },
  rowWithError: { gap: 6 },
  row: { alignItems: 'flex-end', marginRight: -spacing.md },
  fields: { flex: 1, flexWrap: 'wrap', alignItems: 'flex-end' },
  field: { flexGrow: 1, flexBasis: 96 },
  protocol: { width: 80 },
  add: { alignSelf: 'flex-start' },
});
