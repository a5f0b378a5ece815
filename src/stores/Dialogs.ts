import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { createStore } from 'zustand/vanilla';
import { hasErrorCode } from '../utils/errors/AppError';
import { describeError } from '../utils/errors/describeError';

interface AlertContent {
  title: string;
  message?: ReactNode;
  icon?: LucideIcon;
  /** Shown between the message and the buttons, such as the command to confirm. */
  details?: ReactNode;
  cancelLabel?: string;
}

export interface ChoiceRequest<Value extends string = string> extends AlertContent {
  /** The first option is drawn as the main action. */
  options: { value: Value; label: string; isDestructive?: boolean }[];
}

interface ConfirmationRequest extends AlertContent {
  confirmLabel: string;
  isDestructive?: boolean;
}

export interface TextRequest {
  title: string;
  label: string;
  confirmLabel: string;
  initialText?: string;
  placeholder?: string;
  /** Returns the message to show beside the field, or null if `text` is valid. */
  validateText?(text: string): string | null;
  /** If this rejects, the dialog shows the error and keeps the text. */
  onSubmit(text: string): Promise<void> | void;
}

export interface MenuItem {
  label: string;
  /** A second line, such as the reason why the item is disabled. */
  detail?: string;
  icon?: LucideIcon;
  isChecked?: boolean;
  isDisabled?: boolean;
  isDestructive?: boolean;
  onSelect(): void;
}

export interface MenuRequest {
  title: string;
  items: MenuItem[];
  /** A press event's `nativeEvent`. In a wide window, the menu opens at that point. */
  anchor?: { pageX: number; pageY: number };
}

type DialogContent =
  | { kind: 'choice'; request: ChoiceRequest; resolveChoice(value: string | null): void }
  | { kind: 'text'; request: TextRequest }
  | { kind: 'menu'; request: MenuRequest };

export type Dialog = DialogContent & { id: number };

export interface Toast {
  title: string;
  message?: string;
  isError: boolean;
}

/** Alerts, text prompts and menus, shown one at a time in request order, and the toast. */
export class Dialogs {
  readonly store = createStore<{ queue: Dialog[]; toast: Toast | null }>(() => ({
    queue: [],
    toast: null,
  }));
  private nextId = 0;

  /** Resolves the chosen option's value, or null if the user cancels. */
  readonly chooseOption = <Value extends string>(
    request: ChoiceRequest<Value>,
  ): Promise<Value | null> =>
    new Promise(resolve =>
      this.enqueueDialog({
        kind: 'choice',
        request,
        resolveChoice: value => resolve(value as Value | null),
      }),
    );

  readonly confirmAction = async ({
    confirmLabel,
    isDestructive,
    ...content
  }: ConfirmationRequest): Promise<boolean> => {
    const options = [{ value: 'confirm', label: confirmLabel, isDestructive }];
    return (await this.chooseOption({ ...content, options })) !== null;
  };

  readonly requestText = (request: TextRequest): void =>
    this.enqueueDialog({ kind: 'text', request });

  readonly showMenu = (request: MenuRequest): void => this.enqueueDialog({ kind: 'menu', request });

  readonly showToast = (title: string): void =>
    this.store.setState({ toast: { title, isError: false } });

  /** Shows nothing for an action that the user cancelled. */
  readonly showError = (error: unknown): void => {
    if (!hasErrorCode(error, 'cancelled')) {
      this.store.setState({ toast: { ...describeError(error), isError: true } });
    }
  };

  readonly hideToast = (): void => this.store.setState({ toast: null });

  closeDialog(id: number): void {
    this.store.setState(({ queue }) => ({ queue: queue.filter(dialog => dialog.id !== id) }));
  }

  /** Closes every dialog, as if the user had cancelled it. */
  cancelDialogs(): void {
    const { queue } = this.store.getState();
    this.store.setState({ queue: [] });
    queue.filter(dialog => dialog.kind === 'choice').forEach(dialog => dialog.resolveChoice(null));
  }

  private enqueueDialog(content: DialogContent): void {
    this.nextId += 1;
    this.store.setState(({ queue }) => ({ queue: [...queue, { ...content, id: this.nextId }] }));
  }
}
