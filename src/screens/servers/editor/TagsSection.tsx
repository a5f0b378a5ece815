import { useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { TagChips } from '../../../components/TagChips';
import { FormTextField, Section } from '../../../components/ui';
import { useRecords } from '../../../hooks/useRecords';
import { useServices } from '../../../hooks/useServices';
import { splitTags } from '../../../services/servers/fieldSchemas';
import { listTags } from '../../../services/servers/serverList';
import { toggleItem } from '../../../utils/toggleItem';
import type { EditorForm } from './useServerEditor';

export function TagsSection({ form }: { form: EditorForm }): ReactNode {
  const { control } = form;
  const servers = useRecords(useServices().servers);
  const knownTags = useMemo(() => listTags(servers), [servers]);
  const selectedTags = splitTags(useWatch({ control, name: 'tags' }));
  return (
    <Section isForm>
      <FormTextField
        control={control}
        name="tags"
        label="Tags"
        placeholder="Separate tags with commas"
      />
      {knownTags.length > 0 && (
        <TagChips
          tags={knownTags}
          selectedTags={selectedTags}
          onToggle={tag =>
            form.setValue('tags', toggleItem(selectedTags, tag).join(', '), {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
      )}
    </Section>
  );
}
