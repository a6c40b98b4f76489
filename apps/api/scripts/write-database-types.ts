import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { PostgresDialect, generate } from 'kysely-codegen';
import { connect } from '../src/platform/database/connection.ts';
import { migrate } from '../src/platform/database/migrate.ts';
import { createScratchDatabase } from '../src/testing/databases.ts';

const outFile = path.join(import.meta.dirname, '../src/platform/database/tables.ts');

const scratch = await createScratchDatabase();
const connection = connect(scratch.url);
try {
  await migrate(connection);
  await generate({
    db: connection.db.withoutPlugins(),
    dialect: new PostgresDialect({ dateParser: 'string' }),
    camelCase: true,
    includePattern: 'public.*',
    outFile,
  });
  execFileSync('npx', ['prettier', '--write', outFile], { stdio: 'inherit' });
} finally {
  await connection.db.destroy();
  await scratch.drop();
}
