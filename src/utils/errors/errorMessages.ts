import { AI_ERROR_MESSAGES } from './messages/ai';
import { CONNECTION_ERROR_MESSAGES } from './messages/connection';
import { CONTAINER_ERROR_MESSAGES } from './messages/container';
import { DIAGNOSE_ERROR_MESSAGES } from './messages/diagnose';
import { EDITOR_ERROR_MESSAGES } from './messages/editor';
import { FILE_ERROR_MESSAGES } from './messages/file';
import { GENERAL_ERROR_MESSAGES } from './messages/general';
import { KEY_ERROR_MESSAGES } from './messages/key';
import { LOCK_ERROR_MESSAGES } from './messages/lock';
import { METRIC_ERROR_MESSAGES } from './messages/metric';
import { REMOTE_ERROR_MESSAGES } from './messages/remote';
import { SERVER_ERROR_MESSAGES } from './messages/server';
import { SNIPPET_ERROR_MESSAGES } from './messages/snippet';
import { SYNC_ERROR_MESSAGES } from './messages/sync';
import { SYNC_STORE_ERROR_MESSAGES } from './messages/syncStore';
import { TERMINAL_ERROR_MESSAGES } from './messages/terminal';
import { TERMINAL_THEME_ERROR_MESSAGES } from './messages/terminalTheme';

/** The title and the sentence that users see for each error code. */
export const ERROR_MESSAGES = {
  ...AI_ERROR_MESSAGES,
  ...CONNECTION_ERROR_MESSAGES,
  ...CONTAINER_ERROR_MESSAGES,
  ...DIAGNOSE_ERROR_MESSAGES,
  ...EDITOR_ERROR_MESSAGES,
  ...FILE_ERROR_MESSAGES,
  ...GENERAL_ERROR_MESSAGES,
  ...KEY_ERROR_MESSAGES,
  ...LOCK_ERROR_MESSAGES,
  ...METRIC_ERROR_MESSAGES,
  ...REMOTE_ERROR_MESSAGES,
  ...SERVER_ERROR_MESSAGES,
  ...SNIPPET_ERROR_MESSAGES,
  ...SYNC_ERROR_MESSAGES,
  ...SYNC_STORE_ERROR_MESSAGES,
  ...TERMINAL_ERROR_MESSAGES,
  ...TERMINAL_THEME_ERROR_MESSAGES,
};

export type ErrorCode = keyof typeof ERROR_MESSAGES;
