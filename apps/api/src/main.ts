import { buildApp } from './app.ts';
import { areas } from './areas.ts';
import { loadGazetteer } from './geocoding/gazetteer.ts';
import { createDependencies } from './platform/dependencies.ts';
import { serve } from './platform/serve.ts';
import { readSettingsOrExit, serverSettingsSchema } from './platform/settings.ts';

const settings = readSettingsOrExit(serverSettingsSchema);
const dependencies = createDependencies(settings);

await loadGazetteer();
await serve(await buildApp(dependencies), dependencies, areas);
