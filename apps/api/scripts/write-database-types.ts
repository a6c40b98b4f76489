import { PostgresDialect, generate } from 'kysely-codegen';
import { connect } from '../src/platform/database/connection.ts';
import { migrate } from '../src/platform/database/migrate.ts';
import { createScratchDatabase } from '../src/testing/databases.ts';
import { writeGeneratedFile } from './generated-file.ts';

const scratch = await createScratchDatabase();
const connection = connect(scratch.url);
try {
  await migrate(connection);
  const types = await generate({
    db: connection.db.withoutPlugins(),
    dialect: new PostgresDialect({ dateParser: 'string' }),
    camelCase: true,
    includePattern: 'public.*',
    outFile: null,
  });
  await writeGeneratedFile('apps/api/src/platform/database/tables.ts', types);
} finally {
  await connection.db.destroy();
  await scratch.drop();
}
