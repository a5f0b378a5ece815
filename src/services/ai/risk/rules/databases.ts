import { matchArgument } from '../arguments';
import { getQueryTexts, isDestructiveSql } from '../sql';
import type { Invocation, RiskRule } from '../types';

const DELETES_DATABASE = 'Deletes the database and its data';
const DELETES_RECORDS = 'Deletes or overwrites data in the database';

function matchQuery(pattern: RegExp): (invocation: Invocation) => boolean {
  return invocation => getQueryTexts(invocation).some(text => pattern.test(text));
}

export const DATABASE_RULES: RiskRule[] = [
  {
    programs:
      'mysql psql sqlite3 duckdb sqlcmd sqlplus clickhouse clickhouse-client cqlsh cockroach influx mycli pgcli',
    when: invocation => getQueryTexts(invocation).some(isDestructiveSql),
    reason: DELETES_RECORDS,
  },
  // A dump from mysqldump drops each table before it creates it.
  {
    programs: 'mysql',
    unlessOptions: '-e --execute',
    when: ({ hasUnknownInput }) => hasUnknownInput,
    reason: 'Runs SQL that can replace existing tables',
  },
  {
    programs: 'gitlab-ctl gitlab-backup',
    subcommands: 'cleanse|restore',
    reason: 'Deletes or replaces all GitLab data',
  },
  { programs: 'dropdb pg_dropcluster', reason: DELETES_DATABASE },
  { programs: 'dropuser', reason: 'Deletes the database account' },
  { programs: 'mysqladmin', subcommands: 'drop', reason: DELETES_DATABASE },
  {
    programs: 'pg_resetwal pg_resetxlog',
    unlessOptions: '-n --dry-run',
    reason: 'Discards the transaction log, which can lose data',
  },
  {
    programs: 'pg_restore',
    withOptions: '-c --clean',
    reason: 'Deletes the current data before it restores',
  },
  {
    programs: 'mongorestore mongoimport',
    withOptions: '--drop',
    reason: 'Deletes the current data before it restores',
  },
  {
    programs: 'mongosh',
    when: matchQuery(/\.(drop\w{0,16}|deleteMany|deleteOne|remove|shutdownServer) ?\(/),
    reason: DELETES_RECORDS,
  },
  {
    programs: 'redis-cli nc',
    when: matchQuery(/\bflush(all|db|_all)\b/i),
    reason: 'Deletes every key in the database',
  },
  {
    programs: 'redis-cli',
    when: ({ operands }) =>
      /^(shutdown|cluster reset|debug segfault|(replicaof|slaveof) (?!no))/i.test(
        operands.join(' '),
      ),
    reason: 'Can lose the data held in memory',
  },
  {
    programs: 'redis-cli',
    subcommands: 'del|DEL|unlink|UNLINK',
    when: ({ hasDynamicArgument }) => hasDynamicArgument,
    reason: 'Deletes every listed key',
  },
  {
    programs: 'etcdctl',
    subcommands: 'del|rm, member remove, snapshot restore',
    reason: DELETES_RECORDS,
  },
  { programs: 'influx', subcommands: 'delete, bucket|org delete', reason: DELETES_RECORDS },
  {
    programs: 'nodetool',
    subcommands: 'decommission|removenode|assassinate|clearsnapshot',
    reason: DELETES_RECORDS,
  },
  { programs: 'ldapdelete', reason: 'Deletes directory entries' },
  {
    programs: 'rabbitmqctl',
    when: matchArgument(/^(reset|force_reset|purge_queue|delete_(queue|vhost|user))$/),
    reason: 'Deletes queues, messages or their users',
  },
  {
    programs: 'kafka-topics kafka-topics.sh',
    withOptions: '--delete',
    reason: 'Deletes the topic and its messages',
  },

  // The database tasks of web frameworks.
  {
    programs: 'rails rake mix sequelize',
    when: matchArgument(
      /^(db:(drop|reset|purge|truncate_all|schema:load|migrate:reset)|ecto\.(drop|reset))/,
    ),
    reason: DELETES_DATABASE,
  },
  {
    programs: 'php artisan console',
    when: matchArgument(
      /^(migrate:(fresh|reset|refresh)|db:wipe|doctrine:(database|schema):drop)$/,
    ),
    reason: DELETES_DATABASE,
  },
  {
    programs: 'python',
    subcommands: '*manage.py flush|reset_db, *manage.py migrate * zero',
    reason: DELETES_RECORDS,
  },
  { programs: 'manage.py django-admin', subcommands: 'flush|reset_db', reason: DELETES_RECORDS },
  {
    programs: 'wp',
    subcommands: 'search-replace, db import',
    unlessOptions: '--dry-run',
    reason: DELETES_RECORDS,
  },
  {
    programs: 'prisma wp drush flyway liquibase alembic',
    subcommands:
      'migrate reset, db reset|drop|clean, site empty, sql-drop|sql:drop|clean|drop-all|dropAll|downgrade',
    reason: DELETES_RECORDS,
  },
];
