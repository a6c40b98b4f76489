import { placeCategorySchema } from '@wagabout/contract';
import { Command, Option } from 'commander';
import { importPlaces, type PlaceImportOptions } from '../imports/import-places.ts';
import { showProgress, showReport } from './import-output.ts';
import { withDatabase } from './with-database.ts';

const categoryOption = new Option(
  '--category <category>',
  'for places whose kind the file does not give',
);

export const importPlacesCommand = new Command('import-places')
  .description('add dog-friendly places to the map; safe to run twice')
  .argument('<file>', 'OpenStreetMap GeoJSON, or a list of places as CSV or GeoJSON')
  .addOption(categoryOption.choices(placeCategorySchema.options))
  .option('--verified', 'vouch for the file, so that its places skip staff review')
  .option('--credit <source>', 'the source that a list’s places show (default: the file’s name)')
  .action(async (file: string, options: PlaceImportOptions) => {
    showReport(await withDatabase((context) => importPlaces(context, file, options, showProgress)));
  });
