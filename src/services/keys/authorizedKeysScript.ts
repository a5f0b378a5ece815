import { quoteShellArgument } from '../remote/shellQuoting';
import { splitPublicKeyLine } from './publicKeyLine';

export const KEY_PRESENT_OUTPUT = 'present';

/**
 * Returns a POSIX script that appends `publicKey` to `~/.ssh/authorized_keys`. If an entry already
 * has the key, it prints `KEY_PRESENT_OUTPUT` instead: a second entry would lift any restrictions,
 * such as `from=`, that the first one has.
 */
export function buildInstallKeyScript(publicKey: string): string {
  const { base64 } = splitPublicKeyLine(publicKey);
  return `
umask 077
ssh_directory="$HOME/.ssh"
keys_file="$ssh_directory/authorized_keys"
mkdir -p "$ssh_directory" || exit 1
[ -e "$keys_file" ] || touch "$keys_file" || exit 1
chmod 700 "$ssh_directory"
chmod 600 "$keys_file"
# Under SELinux, sshd can read only files with the right label.
if command -v restorecon >/dev/null; then restorecon -F "$ssh_directory" "$keys_file"; fi

if grep -v '^[[:space:]]*#' "$keys_file" | grep -qF ${quoteShellArgument(base64)}; then
  echo ${KEY_PRESENT_OUTPUT}
  exit 0
fi
if [ -n "$(tail -c 1 "$keys_file")" ]; then echo >> "$keys_file" || exit 1; fi
printf '%s\\n' ${quoteShellArgument(publicKey)} >> "$keys_file"
`;
}
