import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FieldError, Row } from '../../../components/ui';
import type { ServerForm } from '../../../services/servers/serverForm';
import { spacing } from '../../../theme';
import type { EditorForm } from './useServerEditor';

interface Props {
  form: EditorForm;
  /** The fields, left to right, whose errors are shown below the row, where a sentence has room. */
  names: (keyof ServerForm)[];
  children: ReactNode;
}

/** Fields side by side. They wrap when their `flexBasis` values do not fit. */
export function FieldRow({ form, names, children }: Props): ReactNode {
  const { errors } = useFormState({ control: form.control, name: names });
  return (
    <View style={styles.container}>
      <Row style={styles.fields}>{children}</Row>
      {names.map((name, index) => {
        const message = errors[name]?.message;
        return message ? (
          <View key={name} style={index > 0 && styles.trailingError}>
            <FieldError message={message} />
          </View>
        ) : null;
      })}
    </View>
  );
}

export const fieldWidths = StyleSheet.create({
  wide: { flex: 1 },
  osFamily: { width: 120 },
  port: { width: 96 },
  half: { flexGrow: 1, flexBasis: 150 },
  macAddress: { flexGrow: 1, flexBasis: 162 },
  ipAddress: { flexGrow: 1, flexBasis: 146 },
});

const styles = StyleSheet.create({
  container: { gap: 6 },
  trailingError: { maxWidth: '100%', alignSelf: 'flex-end' },
  fields: { flexWrap: 'wrap', alignItems: 'flex-start', rowGap: spacing.md },
});
