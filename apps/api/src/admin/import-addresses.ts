import { Command } from 'commander';
import { showProgress, showReport } from './import-output.ts';
import { withDatabase } from './with-database.ts';

export const importAddressesCommand = new Command('import-addresses')
  .description('add street addresses to the address search; safe to run twice')
  .argument('<file>', 'OpenAddresses CSV or line GeoJSON, which may be gzipped')
  .action(async (file: string) => {
    const { importAddresses } = await import('../imports/import-addresses.ts');
    showReport(await withDatabase((context) => importAddresses(context, file, showProgress)));
  });
