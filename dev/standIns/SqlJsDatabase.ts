import type { Database } from 'sql.js';
import type { SqlDatabase, SqlRow, SqlStatement, SqlValue } from '../../src/types/storage';

/** Real SQLite, compiled to WebAssembly. `onWrite` lets the preview persist the file. */
export class SqlJsDatabase implements SqlDatabase {
  constructor(
    private readonly database: Database,
    private readonly onWrite: () => Promise<void> = async () => {},
  ) {}

  async executeStatement(sql: string, parameters: SqlValue[] = []): Promise<SqlRow[]> {
    const rows = this.database
      .exec(sql, parameters)
      .flatMap(({ columns, values }) =>
        values.map(row => Object.fromEntries(columns.map((name, index) => [name, row[index]]))),
      );
    if (!/^\s*SELECT/i.test(sql)) {
      await this.onWrite();
    }
    return rows as SqlRow[];
  }

  async executeTransaction(statements: SqlStatement[]): Promise<void> {
    this.database.run('BEGIN');
    try {
      statements.forEach(({ sql, parameters }) => this.database.run(sql, parameters));
      this.database.run('COMMIT');
    } catch (error) {
      this.database.run('ROLLBACK');
      throw error;
    }
    await this.onWrite();
  }

  exportFile(): Uint8Array {
    return this.database.export();
  }
}
