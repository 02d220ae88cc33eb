import { Buffer } from 'node:buffer';

const directories = new Set();
const contentsByPath = new Map();

function listPathsUnder(path) {
  return [...directories, ...contentsByPath.keys()].filter((candidate) => `${candidate}/`.startsWith(`${path}/`));
}

function assertExists(path) {
  if (listPathsUnder(path).length === 0) {
    throw new Error(`ENOENT: no such file or directory, '${path}'`);
  }
}

export const CachesDirectoryPath = '/caches';

export const exists = jest.fn(async (path) => listPathsUnder(path).length > 0);

export const mkdir = jest.fn(async (path) => {
  directories.add(path);
});

export const appendFile = jest.fn(async (path, content, encoding) => {
  assertExists(path.slice(0, path.lastIndexOf('/')));
  contentsByPath.set(path, Buffer.concat([contentsByPath.get(path) ?? Buffer.of(), Buffer.from(content, encoding)]));
});

export const readFile = jest.fn(async (path, encoding) => {
  assertExists(path);
  return contentsByPath.get(path).toString(encoding);
});

export const unlink = jest.fn(async (path) => {
  assertExists(path);
  for (const removedPath of listPathsUnder(path)) {
    directories.delete(removedPath);
    contentsByPath.delete(removedPath);
  }
});
