import { isCodePrompt, isPasswordPrompt } from '../../services/ssh/passwordPrompt';
import type { CredentialRequest } from '../../services/ssh/PromptQueue';
import type { AuthenticationChallenge } from '../../types/ssh';

export interface CredentialField {
  label: string;
  isSecret: boolean;
  /** An empty password or code counts as a failed login. Other prompts can ask only for Enter. */
  isRequired: boolean;
  /** What iOS offers to fill in. */
  contentType: 'password' | 'oneTimeCode' | 'none';
}

export interface CredentialForm {
  title: string;
  /** The server's own text, shown in full. */
  serverText: string;
  fields: CredentialField[];
  submitLabel: string;
}

const OPTIONAL_PROMPT_PATTERN = /optional|blank|empty|press|push/i;

const PASSWORD_FORM: CredentialForm = {
  title: 'Enter password',
  serverText: '',
  fields: [{ label: 'Password', isSecret: true, isRequired: true, contentType: 'password' }],
  submitLabel: 'Log in',
};

function getContentType(
  prompt: AuthenticationChallenge['prompts'][number],
): CredentialField['contentType'] {
  if (isPasswordPrompt(prompt)) {
    return 'password';
  }
  return isCodePrompt(prompt) ? 'oneTimeCode' : 'none';
}

/** The last line of each prompt labels its field. The lines before it join the instructions. */
function buildChallengeForm({
  name,
  instructions,
  prompts,
}: AuthenticationChallenge): CredentialForm {
  const textLines = [name.trim(), instructions.trim()].filter(Boolean);
  const fields: CredentialField[] = [];
  for (const prompt of prompts) {
    const lines = prompt.text.trim().split(/\r?\n/);
    const label = lines.pop()?.replace(/:$/, '').trim() || 'Answer';
    textLines.push(...lines);
    const contentType = getContentType(prompt);
    const isRequired = contentType !== 'none' && !OPTIONAL_PROMPT_PATTERN.test(prompt.text);
    fields.push({ label, isSecret: !prompt.isEchoed, isRequired, contentType });
  }
  const serverText = textLines.join('\n').trim();
  return prompts.every(isPasswordPrompt)
    ? { ...PASSWORD_FORM, serverText, fields }
    : { title: 'Verify your login', serverText, fields, submitLabel: 'Continue' };
}

export function buildCredentialForm(request: CredentialRequest): CredentialForm {
  switch (request.kind) {
    case 'password':
      return PASSWORD_FORM;
    case 'sudoPassword':
      return { ...PASSWORD_FORM, title: 'Enter sudo password', submitLabel: 'Continue' };
    case 'challenge':
      return buildChallengeForm(request.challenge);
  }
}
