import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDialogs } from '../../../hooks/useDialogs';
import { useServices } from '../../../hooks/useServices';
import { useAppNavigation } from '../../../navigation/routes';
import type { MenuItem } from '../../../stores/Dialogs';
import type { Snippet } from '../../../types/snippet';
import { formatCount } from '../../../utils/format';

export interface SnippetActions {
  runSnippets(snippets: Snippet[]): void;
  editSnippet(snippet: Snippet): void;
  deleteSnippets(snippets: Snippet[]): void;
  listMenuItems(snippet: Snippet): MenuItem[];
}

interface Callbacks {
  onRun(snippets: Snippet[]): void;
  onDuplicated(copy: Snippet): void;
}

export function useSnippetActions({ onRun, onDuplicated }: Callbacks): SnippetActions {
  const { snippets, snippetLibrary } = useServices();
  const navigation = useAppNavigation();
  const dialogs = useDialogs();

  function editSnippet({ id }: Snippet): void {
    navigation.navigate('SnippetEditor', { snippetId: id });
  }

  const [duplicateSnippet] = useAsyncAction(async (snippet: Snippet) => {
    onDuplicated(await snippetLibrary.duplicateSnippet(snippet));
    dialogs.showToast('Snippet duplicated');
  });

  const [deleteSnippets] = useAsyncAction(async (chosenSnippets: Snippet[]) => {
    const subject =
      chosenSnippets.length === 1
        ? `“${chosenSnippets[0].title}”`
        : formatCount(chosenSnippets.length, 'snippet');
    const isConfirmed = await dialogs.confirmAction({
      title: `Delete ${subject}?`,
      icon: Trash2,
      message: 'This also applies to your other devices that sync, and can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await Promise.all(chosenSnippets.map(({ id }) => snippets.deleteRecord(id)));
    }
  });

  function listMenuItems(snippet: Snippet): MenuItem[] {
    return [
      { label: 'Run on servers', icon: Play, onSelect: () => onRun([snippet]) },
      { label: 'Edit', icon: Pencil, onSelect: () => editSnippet(snippet) },
      { label: 'Duplicate', icon: Copy, onSelect: () => duplicateSnippet(snippet) },
      {
        label: 'Delete',
        icon: Trash2,
        isDestructive: true,
        onSelect: () => deleteSnippets([snippet]),
      },
    ];
  }

  return { runSnippets: onRun, editSnippet, deleteSnippets, listMenuItems };
}
