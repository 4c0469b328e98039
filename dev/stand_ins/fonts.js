const URLS_BY_PATH = import.meta.glob('../../assets/fonts/*.ttf', {
  eager: true,
  import: 'default',
  query: '?url',
});

const URLS_BY_NAME = Object.fromEntries(
  Object.entries(URLS_BY_PATH).map(([path, url]) => [
    path.match(/([^/]+)\.ttf$/)[1],
    url,
  ]),
);

/** Registers each bundled font under its file name, as a device does. */
export function loadFonts() {
  return Promise.all(
    Object.entries(URLS_BY_NAME).map(async ([name, url]) => {
      document.fonts.add(await new FontFace(name, `url("${url}")`).load());
    }),
  );
}

export const fonts = {
  async readFont(name) {
    if (!URLS_BY_NAME[name]) {
      throw new Error(`No bundled font is named "${name}"`);
    }
    const response = await fetch(URLS_BY_NAME[name]);
    return new Uint8Array(await response.arrayBuffer());
  },
};
