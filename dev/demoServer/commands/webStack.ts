import type { DemoMachine } from '../DemoMachine';
import { SHOP_SITE_PATH } from '../files/nginxFiles';
import { FileSystemError } from '../UserFileSystem';
import { colorText, createFailure, joinLines } from './programHelpers';
import type { DemoOutput, DemoProcess, DemoPrograms } from './types';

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

const NGINX_TEST_FAILURE = `nginx: [emerg] unknown directive "proxy_read_timout" in ${SHOP_SITE_PATH}:6
nginx: configuration file /etc/nginx/nginx.conf test failed`;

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

function hasMisspelledDirective(machine: DemoMachine): boolean {
  try {
    return machine.readTextFile(SHOP_SITE_PATH).includes('proxy_read_timout');
  } catch (error) {
    if (error instanceof FileSystemError) {
      return false;
    }
    throw error;
  }
}

function testNginxConfig(machine: DemoMachine): DemoOutput {
  return hasMisspelledDirective(machine) ? createFailure(NGINX_TEST_FAILURE) : NGINX_TEST_OUTPUT;
}

export function createWebStackPrograms(machine: DemoMachine): DemoPrograms {
  return {
    git: runGit,
    nginx: () => testNginxConfig(machine),
    ufw: (_, { username }) =>
      username === 'root'
        ? FIREWALL_STATUS
        : createFailure('ERROR: You need to be root to run this script'),
  };
}
