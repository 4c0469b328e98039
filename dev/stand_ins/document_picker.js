function wrapFile(file) {
  return {
    name: file.name,
    size: file.size,
    async read(offset, length) {
      const buffer = await file.slice(offset, offset + length).arrayBuffer();
      return new Uint8Array(buffer);
    },
    async release() {},
  };
}

export const documentPicker = {
  pickFile() {
    return new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.addEventListener('change', () => resolve(wrapFile(input.files[0])));
      input.addEventListener('cancel', () => resolve(null));
      input.click();
    });
  },
};
