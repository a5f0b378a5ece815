import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState, type ReactNode } from 'react';
import { Sheet } from '../../../components/ui';
import { useDialogs } from '../../../hooks/useDialogs';
import { useServices } from '../../../hooks/useServices';
import { PasscodePad } from '../../lock/PasscodePad';

const TASK_TEXTS = {
  set: { title: 'Set a passcode', confirmation: 'App lock is on' },
  change: { title: 'Change passcode', confirmation: 'Passcode changed' },
  turnOff: { title: 'Turn off app lock', confirmation: 'App lock is off' },
};
export type PasscodeTask = keyof typeof TASK_TEXTS;

const STEP_PROMPTS = {
  current: 'Enter your current passcode',
  new: 'Choose a six-digit passcode',
  repeat: 'Enter it again',
};
const WRONG_PASSCODE_MESSAGE = 'That isn’t your current passcode';

interface Props {
  task: PasscodeTask;
  onClose(): void;
}

export function PasscodeSheet({ task, onClose }: Props): ReactNode {
  const { appLock } = useServices();
  const dialogs = useDialogs();
  const [step, setStep] = useState<keyof typeof STEP_PROMPTS>(task === 'set' ? 'new' : 'current');
  const [currentPasscode, setCurrentPasscode] = useState('');
  const [newPasscode, setNewPasscode] = useState('');

  async function finishTask(
    verifiedPasscode: string,
    replacement: string | null,
  ): Promise<string | null> {
    if (!(await appLock.replacePasscode(verifiedPasscode, replacement))) {
      return WRONG_PASSCODE_MESSAGE;
    }
    dialogs.showToast(TASK_TEXTS[task].confirmation);
    onClose();
    return null;
  }

  async function submitCurrentPasscode(passcode: string): Promise<string | null> {
    if (task === 'turnOff') {
      return finishTask(passcode, null);
    }
    if (!(await appLock.verifyPasscode(passcode))) {
      return WRONG_PASSCODE_MESSAGE;
    }
    setCurrentPasscode(passcode);
    setStep('new');
    return null;
  }

  async function submitNewPasscode(passcode: string): Promise<null> {
    setNewPasscode(passcode);
    setStep('repeat');
    return null;
  }

  async function submitRepeatedPasscode(passcode: string): Promise<string | null> {
    if (passcode !== newPasscode) {
      setStep('new');
      return 'They didn’t match. Choose a passcode again';
    }
    return finishTask(currentPasscode, passcode);
  }

  const stepHandlers = {
    current: submitCurrentPasscode,
    new: submitNewPasscode,
    repeat: submitRepeatedPasscode,
  };
  return (
    <Sheet title={TASK_TEXTS[task].title} icon={LockKeyhole} onClose={onClose}>
      <PasscodePad prompt={STEP_PROMPTS[step]} submitPasscode={stepHandlers[step]} />
    </Sheet>
  );
}
