import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { Key } from '../../services/terminal/input/keyEncoding';

export interface AccessoryKey {
  label: string;
  icon?: LucideIcon;
  key: Key;
  isRepeating?: boolean;
}

const FUNCTION_KEY_NAMES = [
  'f1',
  'f2',
  'f3',
  'f4',
  'f5',
  'f6',
  'f7',
  'f8',
  'f9',
  'f10',
  'f11',
  'f12',
] as const;

function listSymbolKeys(symbols: string): AccessoryKey[] {
  return Array.from(symbols, text => ({ label: text, key: { text } }));
}

export const LEADING_KEYS: AccessoryKey[] = [
  { label: 'Esc', key: { name: 'escape' } },
  { label: 'Tab', key: { name: 'tab' } },
];

export const ARROW_KEYS: AccessoryKey[] = [
  { label: 'Left arrow', icon: ArrowLeft, key: { name: 'left' }, isRepeating: true },
  { label: 'Down arrow', icon: ArrowDown, key: { name: 'down' }, isRepeating: true },
  { label: 'Up arrow', icon: ArrowUp, key: { name: 'up' }, isRepeating: true },
  { label: 'Right arrow', icon: ArrowRight, key: { name: 'right' }, isRepeating: true },
];

export const COMMON_SYMBOL_KEYS = listSymbolKeys('|/-~');

export const OVERFLOW_KEYS: AccessoryKey[] = [
  { label: 'Home', key: { name: 'home' } },
  { label: 'End', key: { name: 'end' } },
  { label: 'PgUp', key: { name: 'pageUp' }, isRepeating: true },
  { label: 'PgDn', key: { name: 'pageDown' }, isRepeating: true },
  { label: 'Del', key: { name: 'delete' }, isRepeating: true },
  ...listSymbolKeys(':_$*&<>=\\`#{}[]'),
  ...FUNCTION_KEY_NAMES.map(name => ({ label: name.toUpperCase(), key: { name } })),
];
