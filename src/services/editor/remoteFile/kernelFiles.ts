import { AppError } from '../../../utils/errors/AppError';

/** These claim to be regular files, but a read waits for the kernel's next event. */
const KERNEL_STREAM_PATTERN = /^\/proc\/kmsg$|^\/sys\/.*\/trace_pipe(_raw)?$/;

export function isKernelPath(path: string): boolean {
  return /^\/(proc|sys)\//.test(path);
}

export function assertFiniteFile(path: string): void {
  if (KERNEL_STREAM_PATTERN.test(path)) {
    throw new AppError('notRegularFile', `${path} is an endless kernel stream`);
  }
}
