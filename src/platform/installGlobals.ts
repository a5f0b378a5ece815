/**
 * Defines the globals that libraries read when they load, and that Hermes and React Native lack.
 * The entry point imports this module first.
 */
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

const runtime = globalThis as unknown as {
  TextDecoder?: unknown;
  navigator: { userAgent?: string; platform?: string };
};

// unbash creates a TextDecoder at import.
runtime.TextDecoder ??= TextDecoder;

// @xterm/headless calls string methods on both at import.
runtime.navigator.userAgent ??= 'ReactNative';
runtime.navigator.platform ??= 'iOS';
