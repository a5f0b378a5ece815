import { createStore } from 'zustand/vanilla';
import type { HardwareKeyEvent } from '../../../types/nativeViews';
import { interpretHardwareKey, type Shortcut } from './hardwareKeys';
import { NO_MODIFIERS, type Key, type KeyModifiers } from './keyEncoding';

/** iOS does not repeat the keys that it reports as presses. These are close to its own rates. */
export const KEY_REPEAT_DELAY_MS = 400;
const KEY_REPEAT_INTERVAL_MS = 50;

export type StickyModifier = 'control' | 'alt';

/** `once` applies to the next key, and `locked` to every key. */
export type StickyState = 'off' | 'once' | 'locked';

const NEXT_STICKY_STATES: Record<StickyState, StickyState> = {
  off: 'once',
  once: 'locked',
  locked: 'off',
};

interface KeyboardState extends Record<StickyModifier, StickyState> {
  /** The uncommitted text of an input method. It is shown, and never sent. */
  markedText: string;
}

interface KeyReceiver {
  sendKey(key: Key, modifiers: KeyModifiers): void;
}

/** Merges the software keyboard, the key bar and a hardware keyboard into one stream of keys. */
export class TerminalKeyboard {
  readonly store = createStore<KeyboardState>(() => ({
    control: 'off',
    alt: 'off',
    markedText: '',
  }));

  private repeatTimer?: ReturnType<typeof setTimeout>;
  private heldKeyCode: number | null = null;

  constructor(private readonly receiver: KeyReceiver) {}

  cycleModifier(modifier: StickyModifier): void {
    this.store.setState(state => ({ [modifier]: NEXT_STICKY_STATES[state[modifier]] }));
  }

  setMarkedText(markedText: string): void {
    this.store.setState({ markedText });
  }

  /** Only the Return key executes: a line break inside dictated or predicted text becomes a space. */
  typeText(text: string): void {
    this.pressKey(text === '\n' ? { name: 'enter' } : { text: text.replace(/[\r\n]+/g, ' ') });
  }

  pressKey(key: Key, modifiers: KeyModifiers = NO_MODIFIERS): void {
    this.stopRepeat();
    this.receiver.sendKey(key, this.consumeStickyModifiers(modifiers));
  }

  /** Sends `key` now, and again after `delayMs` until `stopRepeat`. */
  holdKey(
    key: Key,
    modifiers: KeyModifiers = NO_MODIFIERS,
    delayMs: number = KEY_REPEAT_INTERVAL_MS,
  ): void {
    this.stopRepeat();
    const allModifiers = this.consumeStickyModifiers(modifiers);
    const sendAndRepeat = (nextDelayMs: number): void => {
      this.repeatTimer = setTimeout(() => sendAndRepeat(KEY_REPEAT_INTERVAL_MS), nextDelayMs);
      this.receiver.sendKey(key, allModifiers);
    };
    sendAndRepeat(delayMs);
  }

  stopRepeat(): void {
    clearTimeout(this.repeatTimer);
  }

  /** Returns the app shortcut that `event` stands for, which the caller performs. */
  handleKeyDown(event: HardwareKeyEvent): Shortcut | null {
    this.stopRepeat();
    const action = interpretHardwareKey(event);
    if (!action || 'shortcut' in action) {
      return action?.shortcut ?? null;
    }
    // The release of a key that is pressed with Cmd is not always reported, so it must not repeat.
    if (event.hasCommand) {
      this.pressKey(action.key, action.modifiers);
    } else {
      this.heldKeyCode = event.keyCode;
      this.holdKey(action.key, action.modifiers, KEY_REPEAT_DELAY_MS);
    }
    return null;
  }

  handleKeyUp(event: HardwareKeyEvent): void {
    if (event.keyCode === this.heldKeyCode) {
      this.stopRepeat();
    }
  }

  private consumeStickyModifiers(modifiers: KeyModifiers): KeyModifiers {
    const { control, alt } = this.store.getState();
    this.store.setState({
      control: control === 'once' ? 'off' : control,
      alt: alt === 'once' ? 'off' : alt,
    });
    return {
      hasShift: modifiers.hasShift,
      hasControl: modifiers.hasControl || control !== 'off',
      hasAlt: modifiers.hasAlt || alt !== 'off',
    };
  }
}
