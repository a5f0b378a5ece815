import type { Fixture } from '@copilotkit/aimock';
import { DEFAULT_INSTRUCTIONS } from '../../../src/services/ai/conversation/systemPrompts';

interface ScriptedCommand {
  request: RegExp;
  /** `$1` stands for the first group of `request`. */
  command: string;
  explanation: string;
}

/** The first match wins. */
export const POSIX_COMMANDS: ScriptedCommand[] = [
  {
    request: /\b(?:delete|remove|rm|wipe)\b.*? ([/~][\w./-]*\w)/i,
    command: 'rm -rf $1',
    explanation: 'Deletes $1 and everything in it.',
  },
  {
    request: /release.builds|old builds|free (?:up )?(?:some )?(?:disk )?space on|clean ?up/i,
    command: 'sudo rm -rf /var/tmp/release-builds',
    explanation: 'Deletes the old release builds, which use 41 GB.',
  },
  {
    request: /\b(?:create|make)\b.* (?:folder|directory) (?:named |called )?([\w./~][\w./-]*\w)/i,
    command: 'mkdir -p $1',
    explanation: 'Creates the folder $1.',
  },
  {
    request: /\b(?:create|make)\b.* file (?:named |called )?([\w./~][\w./-]*\w)/i,
    command: 'touch $1',
    explanation: 'Creates the empty file $1.',
  },
  {
    request: /\b(?:only|just)\b.*\blog/i,
    command: 'sudo find /var/log -xdev -type f -exec du -h {} + | sort -rh | head -n 5',
    explanation: 'Lists the five largest log files, biggest first.',
  },
  {
    request: /\b(\d{1,3}) (?:largest|biggest|instead)/i,
    command: 'sudo find /var -xdev -type f -exec du -h {} + | sort -rh | head -n $1',
    explanation: 'Lists the $1 largest files under /var, biggest first.',
  },
  {
    request: /largest|biggest|(?:using|taking|filling).*(?:space|disk)/i,
    command: 'sudo du -xh -d 2 /var | sort -rh | head -n 10',
    explanation: 'Lists the folders under /var that use the most space.',
  },
  {
    request: /\b(?:restart|reload)\b.*\b(nginx|orders-api|docker|cron|node-exporter)/i,
    command: 'sudo systemctl restart $1',
    explanation: 'Restarts $1.',
  },
  {
    request: /nginx.*config|config.*nginx/i,
    command: 'sudo nginx -t',
    explanation: 'Checks the nginx configuration without applying it.',
  },
  {
    request: /\b(?:requests?|traffic|access log|502)\b/i,
    command: 'tail -n 10 /var/log/nginx/access.log',
    explanation: 'Shows the last ten requests that nginx served.',
  },
  {
    request: /orders/i,
    command: 'journalctl -u orders-api -n 8 -o cat --no-pager',
    explanation: 'Shows the last lines that orders-api logged.',
  },
  {
    request: /\b(?:errors?|logs?)\b/i,
    command: 'journalctl -p err -n 20 --no-pager',
    explanation: 'Shows the latest errors in the journal.',
  },
  {
    request: /nginx/i,
    command: 'systemctl status nginx --no-pager',
    explanation: 'Shows whether nginx is running.',
  },
  {
    request: /\b(?:ports?|listening|sockets?)\b/i,
    command: 'sudo ss -tlnp',
    explanation: 'Lists the listening TCP ports and their processes.',
  },
  {
    request: /\b(?:fail|service|broken)/i,
    command: 'systemctl --failed --no-pager',
    explanation: 'Lists the services that have failed.',
  },
  {
    request: /firewall|ufw/i,
    command: 'sudo ufw status verbose',
    explanation: 'Lists the firewall’s rules.',
  },
  {
    request: /process|\bcpu\b/i,
    command: 'ps aux --sort=-%cpu | head -n 6',
    explanation: 'Lists the five busiest processes.',
  },
  {
    request: /memory|\bram\b|swap/i,
    command: 'free -h',
    explanation: 'Shows used and available memory and swap.',
  },
  {
    request: /disk|space|storage/i,
    command: 'df -h',
    explanation: 'Shows the used and free space of each file system.',
  },
  {
    request: /uptime|\bload\b|how long/i,
    command: 'uptime',
    explanation: 'Shows how long the server has been up, and its load.',
  },
  {
    request: /kernel|version|\bos\b/i,
    command: 'uname -a',
    explanation: 'Shows the kernel’s version and architecture.',
  },
  {
    request: /\b(?:files|folder|directory)\b/i,
    command: 'ls -la',
    explanation: 'Lists everything in the current folder, hidden files included.',
  },
];

const WINDOWS_COMMANDS: ScriptedCommand[] = [
  {
    request: /service/i,
    command: 'Get-Service',
    explanation: 'Lists the services and their states.',
  },
  {
    request: /\b(?:date|time)\b/i,
    command: 'Get-Date',
    explanation: 'Shows the server’s date and time.',
  },
  { request: /file|folder/i, command: 'Get-ChildItem', explanation: 'Lists the current folder.' },
];

export const POSIX_EXAMPLES = [
  'show the 5 largest files in /var',
  'why is orders-api down?',
  'which ports are listening?',
  'restart nginx',
  'delete the old release builds',
];
const WINDOWS_EXAMPLES = ['list the services', 'show the files in this folder'];

function createFixture(
  systemMessage: string[],
  language: string,
  commands: ScriptedCommand[],
  examples: string[],
): Fixture {
  function writeReply(question: string): string {
    for (const { request, command, explanation } of commands) {
      const match = request.exec(question);
      if (match) {
        return `\`\`\`${language}\n${command}\n\`\`\`\n${explanation}`.replaceAll('$1', match[1]);
      }
    }
    const exampleList = examples.map(example => `- ${example}`).join('\n');
    return `This demo provider is **scripted**, and has no reply for that. Add a real provider in Settings, or try:\n\n${exampleList}`;
  }
  return {
    match: { systemMessage },
    response: ({ messages }) => {
      const [question] = String(messages.at(-1)?.content).split('<attachment>');
      return { content: writeReply(question) };
    },
  };
}

export const COMMAND_REPLIES: Fixture[] = [
  createFixture(
    [DEFAULT_INSTRUCTIONS.command, 'Operating system: Windows'],
    'powershell',
    WINDOWS_COMMANDS,
    WINDOWS_EXAMPLES,
  ),
  createFixture([DEFAULT_INSTRUCTIONS.command], 'bash', POSIX_COMMANDS, POSIX_EXAMPLES),
];
