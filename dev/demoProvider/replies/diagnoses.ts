import type { ChatCompletionRequest, Fixture } from '@copilotkit/aimock';
import { DEFAULT_INSTRUCTIONS } from '../../../src/services/ai/conversation/systemPrompts';

interface ScriptedFinding {
  /** The finding applies while the probe report matches. `$1` in `text` is the first group. */
  symptom: RegExp;
  text: string;
}

function formatFix(command: string, risk: string): string {
  return `\`\`\`bash\n${command}\n\`\`\`\nRisk: ${risk}`;
}

/** Most severe first. */
const FINDINGS: ScriptedFinding[] = [
  {
    symptom: /× orders-api\.service/,
    text: `## Critical: orders-api is down
It can’t open its log file, so nginx answers /api/ with 502.
> EACCES: permission denied, open '/var/log/orders/api.log'
${formatFix('sudo chown orders:orders /var/log/orders/api.log &&\nsudo systemctl restart orders-api', 'changes server')}`,
  },
  {
    symptom: /(\S+)G +(9\d)% \/var$[\s\S]*^(\d+)G\t\/var\/tmp\/release-builds/m,
    text: `## Critical: /var is $2% full
Old release builds use $3 GB. Only $1 GB is free.
> $3G /var/tmp/release-builds
${formatFix('sudo rm -rf /var/tmp/release-builds', 'destructive')}`,
  },
  {
    symptom: /^mail-worker +(Restarting.*ago)/m,
    text: `## Critical: mail-worker is in a crash loop
It exits right after each start, so no order emails go out. Its log should say why.
> mail-worker $1
${formatFix('docker logs --tail 4 mail-worker', 'read-only')}`,
  },
  {
    symptom: /restarts=(\d+) \{"Status":"restarting"[\s\S]*SMTP_HOST is not set/,
    text: `## Critical: mail-worker lacks a setting
It has restarted $1 times because SMTP_HOST is missing. Stop it until the variable is in its Compose file.
> ERROR ConfigError: SMTP_HOST is not set
${formatFix('docker stop mail-worker', 'changes server')}`,
  },
  {
    symptom: /\{"Status":"(exited|created|paused)"/,
    text: `## Warning: The container isn’t running
It serves nothing until it’s started again.
> "Status":"$1"`,
  },
  {
    symptom: /load average: ([3-9]\.\d+)(.*)/,
    text: `## Warning: The CPU is close to its limit
Load has stayed near $1 on 4 cores for 15 minutes.
> load average: $1$2
${formatFix('ps -eo pid,user,pcpu,comm --sort=-pcpu | head -n 5', 'read-only')}`,
  },
  {
    symptom: /^Diagnose this server[\s\S]*0\.0\.0\.0:9100/,
    text: `## Warning: Port 9100 listens on every interface
Check that the firewall limits who can read these metrics.
> LISTEN 0 511 0.0.0.0:9100
${formatFix('sudo ufw status verbose', 'read-only')}`,
  },
  {
    symptom: /● (\S+)\.service[\s\S]*?(Active: active.*)/,
    text: `## Note: $1 is running
It has not failed since its last start.
> $2`,
  },
  {
    symptom: /load average: ([0-2]\.\d+)/,
    text: `## Note: CPU and memory look healthy
Load is $1 on 4 cores, with memory to spare and no swap in use.`,
  },
];

const NO_FINDINGS = `## Note: Nothing looks wrong
The probes show no failure here, and no shortage of memory.`;

const FIREWALL_ANSWER = `The firewall already limits port 9100 to \`192.0.2.0/24\`, your private network. Nothing needs to change.`;

const FOLLOW_UP_ANSWER = `Start with the first finding, since it has the largest effect. After each fix, tap **Diagnose again** to check the result.

The demo provider is scripted. For real answers, add a provider under Settings.`;

function writeFindings(report: string): string {
  const texts = FINDINGS.flatMap(({ symptom, text }) => {
    const match = symptom.exec(report);
    return match ? text.replace(/\$(\d)/g, (_, groupNumber) => match[groupNumber]) : [];
  });
  return texts.join('\n\n') || NO_FINDINGS;
}

function writeReply({ messages }: ChatCompletionRequest): string {
  const question = String(messages.at(-1)?.content);
  if (question.startsWith('Diagnose ')) {
    return writeFindings(question);
  }
  return question.includes('9100/tcp') ? FIREWALL_ANSWER : FOLLOW_UP_ANSWER;
}

export const DIAGNOSIS_REPLIES: Fixture[] = [
  {
    match: { systemMessage: DEFAULT_INSTRUCTIONS.diagnose },
    response: request => ({ content: writeReply(request) }),
  },
];
