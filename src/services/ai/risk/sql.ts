import { splitList } from './lists';
import type { Invocation } from './types';

const STRING_LITERAL = /'[^']*'/g;
const DELETING_STATEMENT =
  /\b(drop\s+(?!not\b|default\b)\w|truncate\s+[\w"`[]|delete\s+(\w+\s+)?from\b|reset\s+(master|slave|replica)\b|purge\s+(binary|master)\b)/i;
const READING_STATEMENT = /^(select|show|describe|desc|explain\s+select)\b/i;
const READING_META_COMMAND =
  /^(\\(l|d[a-zA-Z]{0,2}|conninfo)\+?|\.(tables|schema|databases|indexes))( [\w.*]+)?$/;

/** Words that may precede `(` in a read-only query. Any other function can have side effects. */
const PURE_CALLS =
  splitList(`select from where in and or not as on by join over exists filter count sum avg
  min max round floor ceil abs coalesce nullif cast concat lower upper length left substring now age date
  date_trunc extract version database current_database pg_size_pretty pg_database_size pg_relation_size
  pg_total_relation_size pg_table_size pg_indexes_size pg_is_in_recovery pg_blocking_pids
  pg_last_xact_replay_timestamp pg_postmaster_start_time current_setting`);

/** Returns every text of `invocation` that can hold a query. */
export function getQueryTexts({ args, options, stdinText = '' }: Invocation): string[] {
  return [...args, ...options.map(option => option.value ?? ''), stdinText];
}

function splitStatements(sql: string): string[] {
  return sql
    .replace(STRING_LITERAL, "''")
    .split(';')
    .map(statement => statement.trim())
    .filter(statement => statement !== '');
}

function updatesEveryRow(statement: string): boolean {
  return /^update\s/i.test(statement) && !/\bwhere\b/i.test(statement);
}

export function isDestructiveSql(sql: string): boolean {
  return splitStatements(sql).some(
    statement => DELETING_STATEMENT.test(statement) || updatesEveryRow(statement),
  );
}

function isReadingStatement(statement: string): boolean {
  const calledNames = Array.from(statement.matchAll(/\b(\w+)["`]?\s*\(/g), match =>
    match[1].toLowerCase(),
  );
  return (
    READING_STATEMENT.test(statement) &&
    !/\b(into|update)\b/i.test(statement) &&
    calledNames.every(name => PURE_CALLS.includes(name))
  );
}

export function isReadOnlySql(sql: string): boolean {
  if (READING_META_COMMAND.test(sql.trim())) {
    return true;
  }
  // Escapes, comments and other kinds of quote can hide where a string literal ends.
  const hasAmbiguousQuoting =
    /\\(?!G)|--|\/\*|[#$]/.test(sql) || (sql.includes("'") && /["`]/.test(sql));
  return !hasAmbiguousQuoting && splitStatements(sql).every(isReadingStatement);
}
