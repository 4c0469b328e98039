import {loadPlatform} from './support/load_platform';

const LINE = {text: '日本語', fontSize: 17, colour: '#22304A', scale: 4};

function loadTextRenderer(os) {
  const renderLine = jest.fn(async () => ({
    base64: 'iVBORw==',
    width: 51,
    height: 26,
    baseline: 20,
  }));
  loadPlatform(os, {DayleafTextRenderer: {renderLine}});
  return {renderLine, ...require('../../src/platform/text_renderer')};
}

test('returns the image as bytes, with its metrics', async () => {
  expect(await loadTextRenderer('ios').textRenderer.renderLine(LINE)).toEqual({
    png: Uint8Array.of(0x89, 0x50, 0x4e, 0x47),
    width: 51,
    height: 26,
    baseline: 20,
  });
});

test.each([
  {os: 'ios', expectedColour: 0xff22304a},
  {os: 'android', expectedColour: 0xff22304a | 0},
])('passes the colour as $os reads it', async ({os, expectedColour}) => {
  const {renderLine, textRenderer} = loadTextRenderer(os);

  await textRenderer.renderLine(LINE);

  expect(renderLine).toHaveBeenCalledWith('日本語', 17, expectedColour, 4);
});
