import type { AuthenticationChallenge } from '../../types/ssh';

/**
 * Matches "Password:", "Password for root@nas:", "root@nas's password:" and "Enter LDAP password:".
 * It must not match "New password:" or "One-time password (OATH) for `root':".
 */
const PASSWORD_PROMPT_PATTERN =
  /^(\(\S+\) |\S+'s )?(enter )?(your )?(ldap |unix |login )?password( for \S+)? ?:?$/i;

/** Returns whether a keyboard-interactive prompt asks for the account's current password. */
export function isPasswordPrompt(prompt: AuthenticationChallenge['prompts'][number]): boolean {
  return !prompt.isEchoed && PASSWORD_PROMPT_PATTERN.test(prompt.text.trim());
}

/** Returns whether a keyboard-interactive prompt asks for a one-time code. */
export function isCodePrompt(prompt: AuthenticationChallenge['prompts'][number]): boolean {
  return !isPasswordPrompt(prompt) && /code|token|otp|one-time|second factor/i.test(prompt.text);
}
