import type { ReactNode } from 'react';
import { TextField } from '../../components/ui';
import { revertSmartPunctuation } from '../../services/editor/text/smartPunctuation';
import { listVariables } from '../../services/snippets/variables/placeholders';
import type {
  RenderedSnippet,
  VariableValues,
} from '../../services/snippets/variables/renderSnippet';

interface Props {
  body: string;
  values: VariableValues;
  errorMessagesByName?: RenderedSnippet['errorMessagesByName'];
  /** Otherwise only a field that the user has edited shows its error. */
  showsAllErrors: boolean;
  onChange(values: VariableValues): void;
}

export function VariableFields({
  body,
  values,
  errorMessagesByName,
  showsAllErrors,
  onChange,
}: Props): ReactNode {
  return listVariables(body).map(({ name, defaultValue }) => {
    const value = values.get(name) ?? defaultValue ?? '';
    return (
      <TextField
        key={name}
        label={name}
        isCode
        keyboardType="default"
        placeholder={defaultValue === '' ? 'Optional' : 'Required'}
        value={value}
        errorMessage={showsAllErrors || values.has(name) ? errorMessagesByName?.get(name) : null}
        onChangeText={text =>
          onChange(new Map(values).set(name, revertSmartPunctuation(value, text)))
        }
      />
    );
  });
}
