export const CONTAINER_ERROR_MESSAGES = {
  containerRuntimeMissing: {
    title: 'No container runtime found',
    message: 'Install Docker or Podman on this server to manage its containers here.',
  },
  containerDaemonStopped: {
    title: 'Container service isn’t running',
    message: 'The runtime is installed, but its service doesn’t answer. Start it on the server.',
  },
  containerPermissionDenied: {
    title: 'Permission denied',
    message: 'Your account isn’t allowed to manage containers on this server.',
  },
  containerCommandFailed: { title: 'The command failed', message: 'The server said:' },
  containerOutputInvalid: {
    title: 'Unexpected answer',
    message: 'Rackside couldn’t read the container runtime’s answer. It may need an update.',
  },
} as const;
