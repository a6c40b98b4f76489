import { buildApp } from '../app.ts';
import { createDependencies } from '../platform/dependencies.ts';

// Forked by a test, with the settings of the server whose database it is to share.
const app = await buildApp(createDependencies(JSON.parse(process.argv[2])));
process.send(await app.listen({ host: '127.0.0.1', port: 0 }));
process.once('disconnect', () => process.exit());
