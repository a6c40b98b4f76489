import { importPlaces } from '../imports/import-places.ts';
import { scratchFile } from './files.ts';
import { signIn } from './owners.ts';
import { nearestPlaces } from './places.ts';

export const OAK_PARK = 'name,lat,lng\nOak Park,30.25,-97.75';

/** Returns a function that imports a file, and resolves to the report and every place on the map. */
export const importerOn = (server) => async (name, content, options) => {
  const report = await importPlaces(server.context, await scratchFile(name, content), options);
  return {
    ...report,
    reasons: [...report.skipped.keys()],
    places: await nearestPlaces(await signIn()),
  };
};
