import { colorText, createFailure, joinLines } from './programHelpers';
import type { DemoProcess, DemoPrograms } from './types';

const FIREWALL_STATUS = `Status: active
Logging: on (low)
Default: deny (incoming), allow (outgoing), disabled (routed)

To                         Action      From
--                         ------      ----
22/tcp                     ALLOW IN    Anywhere
443/tcp                    ALLOW IN    Anywhere
9100/tcp                   ALLOW IN    192.0.2.0/24
`;

const NGINX_TEST_OUTPUT = `nginx: the configuration file /etc/nginx/nginx.conf syntax is ok
nginx: configuration file /etc/nginx/nginx.conf test is successful
`;

function runGit(args: string[], process: DemoProcess): string {
  if (!args.includes('pull')) {
    return 'On branch main\nnothing to commit, working tree clean\n';
  }
  const changes = colorText(process, 'green', '+'.repeat(10)) + colorText(process, 'red', '----');
  return joinLines([
    'From git.example.com:shop/orders',
    '   8c41f0e..d27b9a3  main       -> origin/main',
    'Updating 8c41f0e..d27b9a3',
    'Fast-forward',
    ` src/logger.js | 14 ${changes}`,
    ' 1 file changed, 10 insertions(+), 4 deletions(-)',
  ]);
}

export function createWebStackPrograms(): DemoPrograms {
  return {
    git: runGit,
    nginx: () => NGINX_TEST_OUTPUT,
    ufw: (_, { username }) =>
      username === 'root'
        ? FIREWALL_STATUS
        : createFailure('ERROR: You need to be root to run this script'),
  };
}
