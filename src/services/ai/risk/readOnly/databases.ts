import { getOptionValues } from '../arguments';
import { matchesSubcommands } from '../ruleMatching';
import { isReadOnlySql } from '../sql';
import type { Invocation, ReadOnlyRule } from '../types';

const PSQL_OPTIONS =
  '-d -h -p -U -t -A -x -q -X -w -W -F -P --dbname --host --port --username --csv --tuples-only --no-align';

const REDIS_QUERIES = `ping|info|dbsize|time|role|lastsave|get|mget|exists|type|ttl|pttl|strlen|keys|scan,
  hget|hgetall|hkeys|hlen|llen|lrange|scard|smembers|zcard|zrange|xlen|xinfo, config get, client list|info,
  slowlog get|len, memory usage|stats|doctor, latency latest|doctor, cluster info|nodes`;

function areReadOnlyQueries(queries: string[]): boolean {
  return queries.length > 0 && queries.every(isReadOnlySql);
}

function isRedisQuery({ operands }: Invocation): boolean {
  return matchesSubcommands(
    operands.map(operand => operand.toLowerCase()),
    REDIS_QUERIES,
  );
}

export const DATABASE_QUERIES: ReadOnlyRule[] = [
  { programs: 'pg_isready pg_lsclusters pg_controldata mysqlshow' },
  {
    programs: 'mysql',
    allowedOptions:
      '-e -u -h -P -D -S -N -B -s -t -E --execute --user --password --host --port --database --socket --batch --table --skip-column-names',
    when: invocation => areReadOnlyQueries(getOptionValues(invocation, '-e --execute')),
  },
  {
    programs: 'psql',
    allowedOptions: `${PSQL_OPTIONS} -c --command`,
    when: invocation => areReadOnlyQueries(getOptionValues(invocation, '-c --command')),
  },
  { programs: 'psql', requiredOptions: '-l --list', allowedOptions: `${PSQL_OPTIONS} -l --list` },
  {
    programs: 'sqlite3',
    allowedOptions: '',
    when: ({ operands }) => areReadOnlyQueries(operands.slice(1)),
  },
  {
    programs: 'mysqladmin',
    when: ({ operands }) =>
      operands.every(operand =>
        /^(status|extended-status|processlist|ping|variables|version)$/.test(operand),
      ),
  },
  {
    programs: 'redis-cli',
    allowedOptions: '-h -p -a -n -s -u -c --user --pass --tls --raw --no-auth-warning',
    when: isRedisQuery,
  },
  {
    programs: 'redis-cli',
    requiredOptions: '--scan --bigkeys --memkeys --stat --latency',
    allowedOptions: '-h -p -a -n --pattern --scan --bigkeys --memkeys --stat --latency',
    maxOperandCount: 0,
  },
  { programs: 'rabbitmqctl', subcommands: 'status|cluster_status|list_*' },
  { programs: 'etcdctl', subcommands: 'get|version, member list, endpoint health|status' },
];
