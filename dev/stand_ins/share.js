const DOWNLOAD_URL_LIFETIME_MS = 60000;

/** Sharing a file downloads it. */
export function createShare(registry, files) {
  const getOutcome = registry.addState({
    name: 'share',
    label: 'Share sheet',
    values: ['success', 'cancelled', 'error'],
  });

  return {
    async shareFile({uri, mimeType}) {
      if (getOutcome() === 'error') {
        throw new Error(`The share sheet failed to open for ${uri}`);
      }
      if (getOutcome() === 'cancelled') {
        return {isCancelled: true};
      }
      const {fileName, chunks} = files.getFile(uri);
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob(chunks, {type: mimeType}));
      link.download = fileName;
      link.click();
      setTimeout(
        () => URL.revokeObjectURL(link.href),
        DOWNLOAD_URL_LIFETIME_MS,
      );
      return {isCancelled: false};
    },
  };
}
