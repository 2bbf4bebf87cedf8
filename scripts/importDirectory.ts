import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

/** Imports the modules in `directory` whose file name contains `nameFilter`, in name order. */
export function importDirectory<Module>(directory: string, nameFilter = ''): Promise<Module[]> {
  const fileNames = readdirSync(directory).filter(
    (name) => name.endsWith('.ts') && name.includes(nameFilter),
  );
  return Promise.all(
    fileNames.sort().map((name) => import(pathToFileURL(join(directory, name)).href)),
  );
}
