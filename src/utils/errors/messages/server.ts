export const SERVER_ERROR_MESSAGES = {
  serverFormInvalid: { title: 'Not saved yet', message: 'Check the marked fields.' },
  wakeNotAuthorized: {
    title: 'Not allowed',
    message: 'Edit the server and turn on Allow Wake-on-LAN.',
  },
  wakeNeedsWifi: {
    title: 'Needs Wi-Fi',
    message: 'Join the Wi-Fi network that the server is on.',
  },
  wakeSubnetUnknown: {
    title: 'No broadcast address',
    message: 'This network gave the device no IPv4 address. Edit the server to enter one.',
  },
  wakeSendFailed: {
    title: 'Couldn’t send the wake packet',
    message: 'Check your Wi-Fi and the server’s broadcast address, then try again.',
  },
  wakeTimedOut: {
    title: 'The server didn’t wake',
    message: 'Check the MAC address, and that Wake-on-LAN is on in its firmware.',
  },
  sshConfigTooLarge: { title: 'That config is too large', message: 'Import it in parts.' },
  sshConfigNotText: {
    title: 'That isn’t UTF-8 text',
    message: 'If this is your SSH config, save it with the UTF-8 encoding and try again.',
  },
  sshConfigHasNoHosts: {
    title: 'No hosts found',
    message: 'An SSH config names each server on a line such as “Host web-01”.',
  },
} as const;
