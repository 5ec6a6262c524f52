import type { SqlConnection, SqlValue } from "@/shared/database/database.types";

const DISK_FULL_ERROR = new Error("database or disk is full");

/** Makes the statements that `shouldFail` selects fail, as on a full or unreadable disk. */
export class SqlFaultInjector {
  shouldFail: (sql: string) => boolean = () => false;

  private error = DISK_FULL_ERROR;

  failStatementsWith(sqlFragment: string, error: Error = DISK_FULL_ERROR): void {
    this.shouldFail = (sql) => sql.includes(sqlFragment);
    this.error = error;
  }

  failCommits(): void {
    this.failStatementsWith("COMMIT");
  }

  clearFault(): void {
    this.shouldFail = () => false;
  }

  wrapConnection(connection: SqlConnection): SqlConnection {
    return {
      execAsync: (sql) => this.runStatement(sql, () => connection.execAsync(sql)),
      runAsync: (sql, parameters) => this.runStatement(sql, () => connection.runAsync(sql, parameters)),
      getAllAsync: <Row>(sql: string, parameters: SqlValue[]) =>
        this.runStatement(sql, () => connection.getAllAsync<Row>(sql, parameters)),
    };
  }

  private async runStatement<Result>(sql: string, executeStatement: () => Promise<Result>): Promise<Result> {
    if (this.shouldFail(sql)) throw this.error;
    return executeStatement();
  }
}
