const DURATION_MS = 3000;

const TOAST_STYLE = `
  position: fixed; z-index: 100000; inset: auto 24px 96px; margin: auto;
  box-sizing: border-box; width: fit-content; max-width: min(420px, 100vw - 48px);
  padding: 12px 18px; border-radius: 22px; pointer-events: none;
  background: #2F3743; color: #FFFFFF; box-shadow: 0 4px 16px rgba(0, 0, 0, 0.25);
  font: 15px/20px Inter-Medium, sans-serif; text-align: center;
`;

let currentElement = null;

export const toast = {
  show(message) {
    const element = document.createElement('div');
    element.role = 'status';
    element.style.cssText = TOAST_STYLE;
    element.textContent = message;
    currentElement?.remove();
    currentElement = element;
    document.body.append(element);
    setTimeout(() => element.remove(), DURATION_MS);
  },
};
