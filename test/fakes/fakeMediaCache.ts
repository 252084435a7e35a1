export function createFakeMediaCache() {
  const urisByFileName = new Map();
  return {
    findFile: async (fileName) => urisByFileName.get(fileName),
    async downloadFile(_url, fileName) {
      urisByFileName.set(fileName, `file:///media/${fileName}`);
      return urisByFileName.get(fileName);
    },
    deleteAllFiles: async () => urisByFileName.clear(),
  };
}
