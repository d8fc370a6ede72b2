import { dirname } from 'node:path';

/** In memory, and as strict as the stricter platform in each operation. */
export function createFileSystemModule() {
  const files = new Map();
  const directories = new Map([
    ['/documents', {}],
    ['/cache', {}],
  ]);
  const hasPath = (path) => files.has(path) || directories.has(path);

  function requirePath(path) {
    if (!hasPath(path)) {
      throw new Error(`ENOENT: no such file or directory, open '${path}'`);
    }
  }

  return {
    /** Base64 contents by path. */
    files,
    /** `mkdir` options by path. */
    directories,

    getConstants: () => ({
      DocumentDirectoryPath: '/documents',
      CachesDirectoryPath: '/cache',
    }),
    exists: async (path) => hasPath(path),
    mkdir: async (path, options) => {
      directories.set(path, options);
    },
    readFile: async (path) => {
      requirePath(path);
      return files.get(path);
    },
    writeFile: jest.fn(async (path, base64) => {
      requirePath(dirname(path));
      files.set(path, base64);
    }),
    moveFile: jest.fn(async (sourcePath, targetPath) => {
      requirePath(sourcePath);
      requirePath(dirname(targetPath));
      if (hasPath(targetPath)) {
        throw new Error(`An item already exists at '${targetPath}'`);
      }
      files.set(targetPath, files.get(sourcePath));
      files.delete(sourcePath);
    }),
    unlink: async (path) => {
      requirePath(path);
      directories.delete(path);
      for (const filePath of [...files.keys()]) {
        if (filePath === path || filePath.startsWith(`${path}/`)) {
          files.delete(filePath);
        }
      }
    },
  };
}
