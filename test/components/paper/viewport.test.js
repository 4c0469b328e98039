import {
  clampCamera,
  createViewport,
  getRenderRegion,
  getScrollRanges,
  zoomCamera,
} from '../../../src/components/paper/viewport';

function createTestViewport(
  width,
  height,
  page = {pageWidth: 768, pageHeight: 1024},
) {
  return createViewport({
    viewSize: {width, height},
    insets: {top: 0, bottom: 80},
    ...page,
  });
}

test.each([
  [384, 0.5],
  [820, 1],
  [2000, 1.5],
])('a view %d pt wide shows the page at %dx', (width, expected) => {
  expect(createTestViewport(width, 800).fitScale).toBe(expected);
});

test.each([400, 1100, 2000])(
  'the page scrolls clear of the toolbar in a view %d pt tall',
  height => {
    const [minimumY, maximumY] = getScrollRanges(
      createTestViewport(820, height),
      1,
    ).y;
    expect(minimumY + 1024).toBeLessThan(height - 80);
    expect(minimumY).toBeLessThan(maximumY);
  },
);

test('zooming keeps the focus over the same page point', () => {
  const camera = {x: 26, y: 0, scale: 1};
  expect(
    zoomCamera(createTestViewport(820, 1100), camera, 2, {x: 326, y: 400}),
  ).toEqual({x: -274, y: -400, scale: 2});
});

test.each([1, 1.7, 3, 9])(
  'a very long page at %dx zoom needs few Svgs, all smaller than a phone',
  zoom => {
    const viewport = createTestViewport(360, 740, {
      pageWidth: 390,
      pageHeight: 20000,
    });
    const scale = Math.min(viewport.maximumScale, viewport.fitScale * zoom);
    const camera = clampCamera(viewport, {x: -200, y: -9000, scale});
    const {left, top, right, bottom, step} = getRenderRegion(
      viewport,
      camera,
      scale,
    );
    expect(step * scale).toBeLessThan(360);
    expect(
      ((right - left) / step) * ((bottom - top) / step),
    ).toBeLessThanOrEqual(40);
  },
);
