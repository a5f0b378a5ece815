import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Notice } from '../../../components/ui';
import { EDITOR_ERROR_MESSAGES } from '../../../utils/errors/messages/editor';
import type { SaveReview } from './useSaveReview';

const CONFLICT_DESCRIPTIONS: Partial<
  Record<SaveReview['serverStatus'], { title: string; message: string }>
> = {
  changed: {
    title: 'The server’s copy has changed',
    message: 'It was edited after you opened it. Choose what to keep.',
  },
  deleted: {
    title: 'The server’s copy is gone',
    message: 'It was moved or deleted after you opened it. Saving creates it again.',
  },
  notEditable: EDITOR_ERROR_MESSAGES.serverCopyNotEditable,
};

export function ConflictNotice({ serverStatus }: Pick<SaveReview, 'serverStatus'>): ReactNode {
  const description = CONFLICT_DESCRIPTIONS[serverStatus];
  return description && <Notice tone="warning" icon={TriangleAlert} {...description} />;
}
