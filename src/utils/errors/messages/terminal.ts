export const TERMINAL_ERROR_MESSAGES = {
  terminalCommandHidden: {
    title: 'This command has hidden characters',
    message: 'It could do something other than what you see, so it wasn’t sent. Type it again.',
  },
  terminalCommandTooLong: {
    title: 'This command is too long for the shell',
    message:
      'The shell could cut it short, so it wasn’t sent. Split it into shorter lines, or run it as a snippet.',
  },
  terminalNotRunning: {
    title: 'Nothing was sent',
    message: 'The terminal ended or lost its connection. Check it, then try again.',
  },
  terminalInsertUnsafe: {
    title: 'Nothing was inserted',
    message: 'This terminal would run the lines as they arrive. Use Copy or Run instead.',
  },
  terminalPasteTooLarge: {
    title: 'Too much to paste',
    message: 'A terminal takes up to a million characters. Upload it in Files instead.',
  },
} as const;
