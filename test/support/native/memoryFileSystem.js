import { Buffer } from 'node:buffer';

/** An in-memory @dr.pogodin/react-native-fs for `jest.mock`. `files` maps a path to a Buffer. */
export const createMemoryFileSystem = () => {
  const files = new Map();
  const getFile = path => {
    if (!files.has(path)) {
      throw new Error(`ENOENT: no such file or directory, open '${path}'`);
    }
    return files.get(path);
  };
  const listPaths = directory =>
    [...files.keys()].filter(path => `${path}/`.startsWith(`${directory}/`));

  return {
    files,
    DocumentDirectoryPath: '/documents',
    CachesDirectoryPath: '/caches',
    mkdir: async () => {},
    exists: async path => listPaths(path).length > 0,
    stat: async path => ({ size: getFile(path).length }),
    readdir: async directory =>
      listPaths(directory).map(path => path.slice(directory.length + 1)),
    read: async (path, length, position, encoding) =>
      getFile(path).toString(encoding, position, position + length),
    writeFile: async (path, content, encoding) =>
      files.set(path, Buffer.from(content, encoding)),
    appendFile: async (path, content, encoding) =>
      files.set(
        path,
        Buffer.concat([getFile(path), Buffer.from(content, encoding)]),
      ),
    unlink: async path =>
      listPaths(path).forEach(filePath => files.delete(filePath)),
    moveFile: async (sourcePath, targetPath) => {
      files.set(targetPath, getFile(sourcePath));
      files.delete(sourcePath);
    },
  };
};
