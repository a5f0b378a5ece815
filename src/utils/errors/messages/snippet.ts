export const SNIPPET_ERROR_MESSAGES = {
  snippetLanguageUnsupported: {
    title: 'Can’t run on Windows',
    message: 'Windows servers run only PowerShell snippets.',
  },
  snippetTooLongForTerminal: {
    title: 'Too long for this terminal',
    message: 'Windows limits the length of a command. Run this from Snippets instead.',
  },
  snippetStagingFailed: {
    title: 'Couldn’t send the snippet',
    message: 'A long snippet needs a temporary file on the server. Run it from Snippets instead.',
  },
  batchAlreadyRunning: {
    title: 'A batch is still running',
    message: 'Wait for it to finish, or stop it first.',
  },
  batchHistoryNotSaved: {
    title: 'This run isn’t fully saved',
    message: 'Check that the device has free storage. Share the results to keep them.',
  },
} as const;
