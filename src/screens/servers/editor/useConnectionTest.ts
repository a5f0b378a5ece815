import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../../hooks/useServices';
import type { ServerForm } from '../../../services/servers/serverForm';
import type { ConnectionTestResult } from '../../../services/ssh/ConnectionManager';
import { hasErrorCode } from '../../../utils/errors/AppError';
import type { ServerEditor } from './useServerEditor';

/** A result applies only to the values of these fields that were tested. */
const LOGIN_FIELD_NAMES: (keyof ServerForm)[] = [
  'hostname',
  'port',
  'jumpServerId',
  'authType',
  'username',
  'password',
  'keepsSavedPassword',
  'keyId',
];

export type ConnectionTestState =
  | { status: 'idle' | 'running' | 'invalid' }
  | ({ status: 'passed'; username: string } & ConnectionTestResult)
  | { status: 'failed'; error: unknown };

interface ConnectionTest {
  state: ConnectionTestState;
  startTest(): Promise<void>;
  cancelTest(): void;
}

export function useConnectionTest({ form, buildServer }: ServerEditor): ConnectionTest {
  const { connections } = useServices();
  const [state, setState] = useState<ConnectionTestState>({ status: 'idle' });
  const activeTest = useRef<AbortController | null>(null);

  const cancelTest = useCallback(() => {
    activeTest.current?.abort();
    setState({ status: 'idle' });
  }, []);

  useEffect(() => {
    const subscription = form.watch((_values, { name }) => {
      if (name && LOGIN_FIELD_NAMES.includes(name)) {
        cancelTest();
      }
    });
    return () => {
      subscription.unsubscribe();
      activeTest.current?.abort();
    };
  }, [cancelTest, form]);

  async function startTest(): Promise<void> {
    const server = await buildServer();
    if (!server) {
      setState({ status: 'invalid' });
      return;
    }
    const controller = new AbortController();
    activeTest.current?.abort();
    activeTest.current = controller;
    Keyboard.dismiss();
    setState({ status: 'running' });
    const nextState = await connections.testConnection(server, controller.signal).then(
      (result): ConnectionTestState => ({ status: 'passed', username: server.username, ...result }),
      (error): ConnectionTestState =>
        hasErrorCode(error, 'cancelled') ? { status: 'idle' } : { status: 'failed', error },
    );
    if (!controller.signal.aborted) {
      setState(nextState);
    }
  }

  return { state, startTest, cancelTest };
}
