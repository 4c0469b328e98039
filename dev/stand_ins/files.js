/** Temporary files in memory. `getFile` and `listUris` are for share and tests. */
export function createFiles() {
  const filesByUri = new Map();
  let fileCount = 0;

  function getFile(uri) {
    if (!filesByUri.has(uri)) {
      throw new Error(`No temporary file at ${uri}`);
    }
    return filesByUri.get(uri);
  }

  return {
    async createTemporaryFile(fileName) {
      fileCount += 1;
      const uri = `memory://${fileCount}/${encodeURIComponent(fileName)}`;
      filesByUri.set(uri, {fileName, chunks: []});
      return {
        uri,
        async append(bytes) {
          getFile(uri).chunks.push(bytes.slice());
        },
        async remove() {
          filesByUri.delete(uri);
        },
      };
    },
    async clearTemporaryFiles() {
      filesByUri.clear();
    },
    getFile,
    listUris: () => [...filesByUri.keys()],
  };
}
