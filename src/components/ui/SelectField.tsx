import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDialogs } from '../../hooks/useDialogs';
import type { MenuItem } from '../../stores/Dialogs';
import { spacing, TOUCH_TARGET } from '../../theme';
import { AppText } from './AppText';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props<Value> extends FieldProps {
  value: Value;
  options: { value: Value; label: string; detail?: string }[];
  onChange(value: Value): void;
  placeholder?: string;
  /** Listed after the options, such as "Add a key". */
  extraItems?: MenuItem[];
}

export function SelectField<Value>({
  value,
  options,
  onChange,
  placeholder = 'Choose',
  extraItems = [],
  ...fieldProps
}: Props<Value>): ReactNode {
  const fieldStyles = useFieldStyles();
  const dialogs = useDialogs();
  const selectedOption = options.find(option => option.value === value);
  const displayedText = selectedOption?.label ?? placeholder;
  const optionItems = options.map(option => ({
    label: option.label,
    detail: option.detail,
    isChecked: option === selectedOption,
    onSelect: () => onChange(option.value),
  }));
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${displayedText}`}
        onPress={event =>
          dialogs.showMenu({
            title: fieldProps.label,
            items: [...optionItems, ...extraItems],
            anchor: event.nativeEvent,
          })
        }
        style={[
          fieldStyles.box,
          styles.box,
          Boolean(fieldProps.errorMessage) && fieldStyles.invalidBox,
        ]}
      >
        <AppText
          color={selectedOption ? 'foreground' : 'foregroundTertiary'}
          numberOfLines={1}
          style={[fieldStyles.value, styles.value]}
        >
          {displayedText}
        </AppText>
        <Icon icon={ChevronsUpDown} size={16} color="foregroundTertiary" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  // The border adds 2 points to a TextField, and the two stand side by side.
  box: { minHeight: TOUCH_TARGET + 2, paddingRight: spacing.md },
  value: { paddingRight: spacing.xs },
});
