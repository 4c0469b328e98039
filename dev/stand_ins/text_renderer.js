function createContext(fontSize, width = 1, height = 1) {
  const context = new OffscreenCanvas(width, height).getContext('2d');
  context.font = `${fontSize}px Literata-Regular, serif`;
  return context;
}

// A canvas has no automatic direction; an element with dir="auto" resolves it.
function getDirection(text) {
  const element = document.createElement('span');
  element.dir = 'auto';
  element.textContent = text;
  return element.matches(':dir(rtl)') ? 'rtl' : 'ltr';
}

export const textRenderer = {
  async measureWidths({texts, fontSize}) {
    const context = createContext(fontSize);
    return texts.map(text => context.measureText(text).width);
  },

  async renderLine({text, fontSize, colour, scale}) {
    const metrics = createContext(fontSize).measureText(text);
    const baseline = Math.max(
      metrics.fontBoundingBoxAscent,
      metrics.actualBoundingBoxAscent,
    );
    const descent = Math.max(
      metrics.fontBoundingBoxDescent,
      metrics.actualBoundingBoxDescent,
    );
    const pixelWidth = Math.max(1, Math.ceil(metrics.width * scale));
    const pixelHeight = Math.ceil((baseline + descent) * scale);

    const context = createContext(fontSize, pixelWidth, pixelHeight);
    context.scale(scale, scale);
    context.direction = getDirection(text);
    context.textAlign = 'left';
    context.fillStyle = colour;
    context.fillText(text, 0, baseline);
    const blob = await context.canvas.convertToBlob({type: 'image/png'});
    return {
      png: new Uint8Array(await blob.arrayBuffer()),
      width: pixelWidth / scale,
      height: pixelHeight / scale,
      baseline,
    };
  },
};
