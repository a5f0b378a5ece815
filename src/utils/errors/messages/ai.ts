export const AI_ERROR_MESSAGES = {
  providerMissing: {
    title: 'No AI provider yet',
    message: 'Add OpenAI, Anthropic or a model server of your own.',
  },
  providerUnauthorized: {
    title: 'API key not accepted',
    message: 'Check the key in the provider’s settings.',
  },
  providerNotFound: {
    title: 'Model or address not found',
    message: 'Check the provider’s model and base URL.',
  },
  providerLimitReached: {
    title: 'Usage limit reached',
    message: 'Wait a moment, or check your plan with the provider.',
  },
  providerFailed: { title: 'The provider reported an error', message: '' },
  providerRefused: { title: 'The model declined to answer', message: '' },
  providerStalled: {
    title: 'The provider stopped responding',
    message: 'The request timed out. Try again, or choose a faster model.',
  },
  providerReplyInvalid: {
    title: 'Unexpected reply',
    message: 'That address didn’t answer like an AI provider. Check the base URL.',
  },
  replyInterrupted: {
    title: 'The answer was interrupted',
    message: 'The connection to the provider ended early.',
  },
  conversationNotSaved: {
    title: 'This conversation wasn’t saved',
    message: 'Check that the device has free storage.',
  },
  replyEmpty: {
    title: 'The model sent no answer',
    message: 'Try again, or choose another model.',
  },
} as const;
