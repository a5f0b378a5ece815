import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useDialogs } from '../../hooks/useDialogs';
import { useServices } from '../../hooks/useServices';
import { CodeBlock } from '../code/CodeBlock';
import { AppText } from '../ui';
import { formatReasons } from './formatReasons';

interface DestructiveCommand {
  command: string;
  language?: string;
  reasons: string[];
  serverNames: string[];
}

/** Returns a function that shows the second confirmation, and resolves true if the user agrees. */
export function useConfirmDestructive(): (request: DestructiveCommand) => Promise<boolean> {
  const dialogs = useDialogs();
  const { haptics } = useServices().platform;
  return ({ command, language = 'bash', reasons, serverNames }) => {
    haptics.playFeedback('warning');
    return dialogs.confirmAction({
      title: 'Run destructive command?',
      icon: TriangleAlert,
      message: (
        <>
          {formatReasons(reasons)} This runs on{' '}
          <AppText variant="bodyStrong">{serverNames.join(', ')}</AppText>, and you may not be able
          to undo it.
        </>
      ),
      details: <CodeBlock code={command} language={language} isDestructive />,
      confirmLabel: 'Run anyway',
      isDestructive: true,
    });
  };
}
