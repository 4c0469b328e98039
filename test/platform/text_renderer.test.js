import {loadPlatform} from './support/load_platform';

const LINE = {
  text: '日本語',
  fontSize: 17,
  colour: '#22304A',
  backgroundColour: '#FFFFFF',
  scale: 4,
};

function loadTextRenderer(os) {
  const renderLine = jest.fn(async () => ({
    base64: '/9j/',
    width: 51,
    height: 26,
    baseline: 20,
  }));
  loadPlatform(os, {DayleafTextRenderer: {renderLine}});
  return {renderLine, ...require('../../src/platform/text_renderer')};
}

test('returns the image as bytes, with its metrics', async () => {
  expect(await loadTextRenderer('ios').textRenderer.renderLine(LINE)).toEqual({
    jpeg: Uint8Array.of(0xff, 0xd8, 0xff),
    width: 51,
    height: 26,
    baseline: 20,
  });
});

test.each([
  {os: 'ios', expectedColours: [0xff22304a, 0xffffffff]},
  {os: 'android', expectedColours: [0xff22304a | 0, -1]},
])('passes the colours as $os reads it', async ({os, expectedColours}) => {
  const {renderLine, textRenderer} = loadTextRenderer(os);

  await textRenderer.renderLine(LINE);

  expect(renderLine).toHaveBeenCalledWith('日本語', 17, ...expectedColours, 4);
});
