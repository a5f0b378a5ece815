import ExternalLink from 'lucide-react-native/icons/external-link';
import { useCallback } from 'react';
import { useCopyText } from '../hooks/useCopyText';
import { useDialogs } from '../hooks/useDialogs';
import { useServices } from '../hooks/useServices';
import { CodeBlock } from './code/CodeBlock';

const OPEN_OPTION = { value: 'open', label: 'Open link' };
const COPY_OPTION = { value: 'copy', label: 'Copy link' };

/** Returns a function that shows an untrusted address before it opens. `message` names its source. */
export function useOfferLink(message: string): (url: string) => Promise<void> {
  const { system } = useServices().platform;
  const dialogs = useDialogs();
  const copyText = useCopyText();
  return useCallback(
    async url => {
      const isWebLink = /^https?:\/\//i.test(url);
      const choice = await dialogs.chooseOption({
        title: isWebLink ? 'Open this link?' : 'This isn’t a web link',
        icon: ExternalLink,
        message,
        details: <CodeBlock code={url} language="text" />,
        options: isWebLink ? [OPEN_OPTION, COPY_OPTION] : [COPY_OPTION],
      });
      if (choice === 'open') {
        await system.openUrl(url).catch(dialogs.showError);
      } else if (choice === 'copy') {
        copyText(url);
      }
    },
    [copyText, dialogs, message, system],
  );
}
