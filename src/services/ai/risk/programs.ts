import { indexByName, splitList } from './lists';
import { getBaseName } from './paths';

/** Programs that take the same arguments as another, whose rules then apply. */
const CANONICAL_NAMES = indexByName({
  'podman nerdctl': 'docker',
  'podman-compose': 'docker-compose',
  'oc microk8s.kubectl': 'kubectl',
  'apt-get aptitude': 'apt',
  'yum microdnf tdnf dnf5': 'dnf',
  'gawk mawk nawk': 'awk',
  gsed: 'sed',
  gfind: 'find',
  fdfind: 'fd',
  'gtar bsdtar': 'tar',
  'ip6tables iptables-legacy iptables-nft ip6tables-legacy ip6tables-nft': 'iptables',
  mariadb: 'mysql',
  'mariadb-admin': 'mysqladmin',
  mongo: 'mongosh',
  'valkey-cli keydb-cli': 'redis-cli',
  'tofu terragrunt': 'terraform',
  'bash dash ash zsh ksh mksh fish csh tcsh': 'sh',
  '.': 'source',
  pwsh: 'powershell',
  nodejs: 'node',
  'ncat netcat': 'nc',
});

const NAME_WITH_VARIANT =
  /^(?:(mkfs|fsck|newfs)[._][\w-]+|(python|pip|php|php-fpm|perl|ruby)[\d.]+)$/;

/** Only root can install a program here, so its name says what it is. */
const SYSTEM_PROGRAM_PATH = /^(\/usr|\/usr\/local|\/opt\/homebrew|\/snap)?\/s?bin\/[^/]+$/;

const COMPOSE_VALUE_OPTIONS =
  '--file --project-name --project-directory --profile --env-file --ansi --progress --parallel';

/** Options that consume a value, listed where that value could be taken for an operand or a flag. */
const VALUE_OPTIONS = indexByName({
  apt: '-o -c -t --option --config-file --target-release',
  awk: '-F -v -f -e --field-separator --assign --file --source',
  aws: '--profile --region --output --endpoint-url --query',
  chage: '-d -E -I -m -M -W --expiredate',
  'cp mv install': '-t -S -m -o -g --target-directory --suffix',
  crontab: '-u',
  curl: `-A -b -c -C -d -D -e -E -F -H -K -m -o -Q -r -T -u -w -x -X --request --output --header
    --dump-header --write-out --max-time --connect-timeout --user --user-agent --resolve --retry
    --cacert --cert --key --proxy --unix-socket --max-redirs --interface --referer --range`,
  date: '-d -f -r -s -v -I --date --file --reference --set',
  dmesg: '-l -f -F -s --level --facility --since --until',
  dnf: '-c -x --config --enablerepo --disablerepo --repo --exclude --releasever',
  docker:
    '-H -c -l --host --context --config --log-level --namespace --url --connection --filter --format',
  'docker-compose': `-f -p ${COMPOSE_VALUE_OPTIONS}`,
  git: '-C -c --git-dir --work-tree --namespace',
  helm: '-n --namespace --kube-context --kubeconfig',
  ip: '-n -f -netns -family',
  iptables:
    '-t -j -p -s -d -i -o -m --table --jump --protocol --source --dport --dports --destination-port --ctstate --state',
  journalctl: '-u -p -o -t -g -S -U --unit --since --until',
  kubectl:
    '-n -s -l -o -c --namespace --context --kubeconfig --cluster --user --server --as --selector --output --replicas --request-timeout',
  mount: '-t -o --types --options',
  mysql: '-e -u -h -P -D -S --execute --user --host --port --database --socket',
  mysqladmin: '-u -h -P -S --user --host --port --socket',
  nginx: '-c -g -p -s',
  nmcli: '-f -g -m --fields --get-values --mode',
  'node perl ruby': '-e -E --eval',
  php: '-r -d',
  'pkill killall': '-u -U -s --signal --user',
  psql: '-c -d -f -h -p -U -F -P -v -o -L --command --dbname --file --host --port --username',
  python: '-c -m -W',
  'redis-cli': '-h -p -a -n -s -u -i -r --user --pass --pattern --cacert --cert --key',
  rsync: '-e --rsh --exclude --include',
  sed: '-e -f -l --expression --file',
  smartctl: '-d -l -n --device --log',
  sort: '-k -t -o -S -T --key --field-separator --output',
  'ssh-keygen': '-f -E -F -t -b -C -N',
  systemctl:
    '-H -M -t -p -P -n -o -s --host --machine --type --state --property --lines --output --signal --root --job-mode --kill-whom --message',
  tar: '-f -C --file --directory',
  tcpdump: '-i -c -s -r -w',
  tmux: '-L -S -t',
  truncate: '-s -r --size --reference',
  uniq: '-f -s -w',
  usermod: '-G -g -s -d -e -l -u -c -p --groups --shell --expiredate',
  wget: '-O -o -P -T -t -U --output-document --timeout --tries --header',
  xxd: '-l -s -c -g',
});

export function getCanonicalProgram(commandName: string): string {
  const baseName = getBaseName(commandName).replace(/\.exe$/, '');
  const variant = NAME_WITH_VARIANT.exec(baseName);
  return variant ? (variant[1] ?? variant[2]) : (CANONICAL_NAMES.get(baseName) ?? baseName);
}

/** Returns false for `./ls` or `/tmp/ls`, which can be any program. */
export function isSystemProgram(commandName: string): boolean {
  return !commandName.includes('/') || SYSTEM_PROGRAM_PATH.test(commandName);
}

export function getValueOptions(program: string): string[] {
  return splitList(VALUE_OPTIONS.get(program));
}
