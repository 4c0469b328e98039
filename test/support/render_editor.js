import {fireEvent, screen} from '@testing-library/react-native';
import {renderApp} from './render_app';
import {createSqliteDriver} from './sqlite_driver';

const CANVAS_LAYOUT = {x: 0, y: 0, width: 750, height: 1200};

/** Renders the app and starts a page. Returns `{connection, registry}`. */
export async function openNewPage() {
  const connection = await createSqliteDriver().open();
  const {registry} = await renderApp({
    database: {open: async () => connection},
  });
  fireEvent.press(
    (await screen.findAllByRole('button', {name: 'New page'}))[0],
  );
  fireEvent(await screen.findByTestId('page-canvas'), 'layout', {
    nativeEvent: {layout: CANVAS_LAYOUT},
  });
  await waitUntilSaved();
  return {connection, registry};
}

export const waitUntilSaved = () => screen.findByText('Saved');

export function drawStroke(y) {
  const stylusView = screen.UNSAFE_getByType('StylusView');
  ['begin', 'move', 'end'].forEach((phase, index) =>
    fireEvent(stylusView, 'samples', {
      phase,
      samples: [{x: 100 + 20 * index, y, pressure: 0.5, t: 8 * index}],
    }),
  );
}
