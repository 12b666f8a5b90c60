import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

export interface FileExport<Value> {
  /** The file's name without its extension. */
  moduleName: string;
  value: Value;
}

/** Returns the export named `exportName` of each TypeScript file in `directory`, ordered by file name. */
export function loadDirectoryExports<Value>(directory: string, exportName: string): FileExport<Value>[] {
  const loadModule = createRequire(__filename);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.ts'))
    .sort()
    .map((fileName) => {
      const filePath = path.join(directory, fileName);
      const value: Value | undefined = loadModule(filePath)[exportName];
      if (value === undefined) throw new Error(`${filePath} does not export "${exportName}".`);
      return { moduleName: path.basename(fileName, '.ts'), value };
    });
}
