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

/** Lays `text` out as react-native-web's Text does, and reads its lines back. */
function breakParagraph(text, {fontSize, width}) {
  const element = document.createElement('div');
  element.dir = 'auto';
  element.textContent = text;
  element.style.cssText = `position: fixed; visibility: hidden; width: ${width}px;
    font: ${fontSize}px/3 Literata-Regular; white-space: pre-wrap;
    overflow-wrap: break-word`;
  document.body.append(element);
  const range = document.createRange();
  const lines = [];
  let lineTop = -Infinity;
  for (const {segment, index} of new Intl.Segmenter().segment(text)) {
    range.setStart(element.firstChild, index);
    range.setEnd(element.firstChild, index + segment.length);
    const top = [...range.getClientRects()].pop()?.top;
    if (lines.length === 0 || top > lineTop + fontSize) {
      lines.push('');
      lineTop = top ?? element.getBoundingClientRect().top + fontSize;
    }
    lines[lines.length - 1] += segment;
  }
  element.remove();
  return lines;
}

export const textRenderer = {
  async breakLines({texts, ...layout}) {
    return texts.map(text => breakParagraph(text, layout));
  },

  async renderLine({text, fontSize, colour, backgroundColour, scale}) {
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
    context.fillStyle = backgroundColour;
    context.fillRect(0, 0, pixelWidth, pixelHeight);
    context.scale(scale, scale);
    context.direction = getDirection(text);
    context.textAlign = 'left';
    context.fillStyle = colour;
    context.fillText(text, 0, baseline);
    const blob = await context.canvas.convertToBlob({
      type: 'image/jpeg',
      quality: 0.85,
    });
    return {
      jpeg: new Uint8Array(await blob.arrayBuffer()),
      width: pixelWidth / scale,
      height: pixelHeight / scale,
      baseline,
    };
  },
};
