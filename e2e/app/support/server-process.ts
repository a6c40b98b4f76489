import { startTestServer } from '@wagabout/api/testing/start-server';

const server = await startTestServer();
process.send(server.url);
process.once('disconnect', () => server.stop());
