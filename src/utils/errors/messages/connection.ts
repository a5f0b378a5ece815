export const CONNECTION_ERROR_MESSAGES = {
  hostNotFound: {
    title: 'Name not found',
    message: 'That hostname doesn’t resolve. Check its spelling, and your VPN if it needs one.',
  },
  connectionRefused: {
    title: 'Connection refused',
    message: 'Nothing is listening on that port. Check the port, and that SSH is running.',
  },
  connectionTimedOut: {
    title: 'Connection timed out',
    message: 'The server didn’t answer. It may be off, or behind a firewall or VPN.',
  },
  hostUnreachable: {
    title: 'Server unreachable',
    message: 'There’s no route to that address from this network.',
  },
  connectionFailed: {
    title: 'Couldn’t connect',
    message: 'Check the hostname, the port and your network, then try again.',
  },
  localNetworkDenied: {
    title: 'Local network access is off',
    message: 'To reach servers on this network, turn on Local Network for Rackside in Settings.',
  },
  handshakeFailed: {
    title: 'No SSH answer',
    message: 'That port may belong to another service, or the server may be blocking this device.',
  },
  noCommonAlgorithm: {
    title: 'No common algorithm',
    message: 'The server only offers encryption that Rackside doesn’t support.',
  },
  hostKeyChanged: {
    title: 'Host key changed',
    message: 'The connection was blocked before any password or key was sent.',
  },
  loginInterrupted: {
    title: 'Login interrupted',
    message: 'The server closed the connection before the login finished. Try again.',
  },
  loginPasswordRejected: {
    title: 'Wrong password',
    message: 'The server didn’t accept this username and password.',
  },
  loginKeyRejected: {
    title: 'Key not accepted',
    message: 'Check the username, and that the public key is in the account’s authorized_keys.',
  },
  loginAnswerRejected: {
    title: 'Wrong password or code',
    message: 'The server didn’t accept the login. A code may have expired.',
  },
  loginPasswordExpired: {
    title: 'Password expired',
    message: 'The server needs a new password for this account before it allows a login.',
  },
  loginMethodUnavailable: {
    title: 'Login method not allowed',
    message: 'The server doesn’t allow this way of logging in.',
  },
  loginNeedsUser: {
    title: 'Login needed',
    message: 'This server needs a password, a code or a host key check. Connect to continue.',
  },
  loginKeyMissing: {
    title: 'Key missing',
    message: 'This server’s key was deleted or hasn’t synced yet. Edit the server to choose one.',
  },
  serverMissing: { title: 'Server deleted', message: 'This server is no longer in your list.' },
  serverRedirected: {
    title: 'Server details changed',
    message:
      'Its address, username or jump host changed, so the old connection was closed. Try again to use the new details.',
  },
  jumpHostMissing: {
    title: 'Jump host missing',
    message: 'The jump host was deleted or hasn’t synced yet. Edit the server to choose one.',
  },
  jumpHostLoop: {
    title: 'Jump hosts form a loop',
    message: 'The jump hosts lead back to one another. Edit the server to change its jump host.',
  },
  jumpForwardingDenied: {
    title: 'Jump host refused',
    message: 'It doesn’t allow forwarding to this server. Check its AllowTcpForwarding setting.',
  },
  sessionLimitReached: {
    title: 'Too many sessions',
    message: 'The server won’t open another session. Close a terminal, then try again.',
  },
  sessionRefused: {
    title: 'Session refused',
    message: 'This account isn’t allowed to open a terminal or run commands.',
  },
  sftpUnavailable: {
    title: 'SFTP didn’t start',
    message:
      'It may be turned off on the server, or a shell startup file such as .bashrc may be printing output or waiting for input.',
  },
} as const;
