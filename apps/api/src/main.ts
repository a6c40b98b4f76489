import { buildApp } from './app.ts';
import { areas } from './areas.ts';
import { createDependencies } from './platform/dependencies.ts';
import { serve } from './platform/serve.ts';
import { readSettingsOrExit, serverSettingsSchema } from './platform/settings.ts';

const settings = readSettingsOrExit(serverSettingsSchema);
const dependencies = createDependencies(settings);

await serve(await buildApp(dependencies), dependencies, areas);
