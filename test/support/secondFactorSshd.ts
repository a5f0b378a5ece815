import { createHmac, randomBytes } from 'node:crypto';
import { createSshAccount } from './sshAccount';
import { startSshd } from './sshd';

const METHODS_BY_FIRST_FACTOR = {
  key: 'publickey,keyboard-interactive',
  password: 'keyboard-interactive',
  passwordConversation: 'keyboard-interactive,keyboard-interactive',
};
export type FirstFactor = keyof typeof METHODS_BY_FIRST_FACTOR;

/** RFC 4226, with six digits. */
function calculateHotp(secret: Buffer, counter: number): string {
  const message = Buffer.alloc(8);
  message.writeUInt32BE(counter, 4);
  const digest = createHmac('sha1', secret).update(message).digest();
  const truncatedDigest = digest.readUInt32BE(digest[19] & 0x0f) & 0x7fffffff;
  return String(truncatedDigest % 1_000_000).padStart(6, '0');
}

const PASSWORD_PAM_LINE = 'auth requisite pam_unix.so nodelay';

/** The first conversation ends after the password and creates `markerPath`. The next skips these lines. */
function listPasswordConversationLines(markerPath: string) {
  return [
    `auth [success=3 default=ignore] pam_exec.so quiet /usr/bin/test -e ${markerPath}`,
    PASSWORD_PAM_LINE,
    `auth requisite pam_exec.so quiet /usr/bin/touch ${markerPath}`,
    'auth sufficient pam_permit.so',
  ];
}

/**
 * Starts an sshd that asks for a one-time code after `firstFactor`. pam_oath checks the code, and
 * libpam-wrapper makes PAM read a private configuration. sshd ends each PAM conversation with a
 * round that has no prompts, so `passwordConversation` puts one between the password and the code.
 */
export async function startSecondFactorSshd(firstFactor: FirstFactor) {
  const account = createSshAccount();
  const secret = randomBytes(20);
  const usersPath = account.writeFile(
    '../users.oath',
    `HOTP ${account.username} - ${secret.toString('hex')}\n`,
    0o600,
  );
  const pamDirectory = account.createDirectory('../pam.d');
  const linesByFirstFactor = {
    key: [],
    password: [PASSWORD_PAM_LINE],
    passwordConversation: listPasswordConversationLines(
      `${account.homeDirectory}/password-accepted`,
    ),
  };
  const pamLines = [
    ...linesByFirstFactor[firstFactor],
    `auth required pam_oath.so usersfile=${usersPath} window=20`,
    'account required pam_permit.so',
    'session required pam_permit.so',
  ];
  account.writeFile('../pam.d/sshd', `${pamLines.join('\n')}\n`);
  const sshd = await startSshd({
    account,
    extraConfig: [
      'UsePAM yes',
      'KbdInteractiveAuthentication yes',
      `AuthenticationMethods ${METHODS_BY_FIRST_FACTOR[firstFactor]}`,
    ],
    daemonEnvironment: {
      LD_PRELOAD: `libpam_wrapper.so ${account.environment.LD_PRELOAD}`,
      PAM_WRAPPER: '1',
      PAM_WRAPPER_SERVICE_DIR: pamDirectory,
      // With deep binding, PAM's modules would not see libnss-wrapper's account.
      PAM_WRAPPER_DISABLE_DEEPBIND: '1',
      UID_WRAPPER_DISABLE_DEEPBIND: '1',
    },
  });
  let counter = 0;
  return { ...sshd, generateCode: () => calculateHotp(secret, counter++) };
}
