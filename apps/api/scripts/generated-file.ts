import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { format, resolveConfig } from 'prettier';

/** Formats and writes the file. With `--check`, only fails when the one on disk differs. */
export async function writeGeneratedFile(fromRoot: string, text: string): Promise<void> {
  const filepath = path.join(import.meta.dirname, '../../..', fromRoot);
  const formatted = await format(text, { ...(await resolveConfig(filepath)), filepath });

  if (!process.argv.includes('--check')) {
    await writeFile(filepath, formatted);
  } else if (formatted !== (await readFile(filepath, 'utf8'))) {
    console.error(`${fromRoot} is stale. Run this again without --check.`);
    process.exitCode = 1;
  }
}
