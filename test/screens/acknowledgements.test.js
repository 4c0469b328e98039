import {act, fireEvent, screen} from '@testing-library/react-native';
import {dependencies} from '../../package.json';
import licences from '../../src/screens/legal/licences.json';
import {renderApp} from '../support/render_app';

test('a row opens the full text of its licence', async () => {
  await renderApp();
  fireEvent.press(await screen.findByRole('tab', {name: 'Settings'}));
  await act(async () => fireEvent.press(screen.getByText('Acknowledgements')));

  fireEvent.press(await screen.findByText('Literata'));

  expect(
    await screen.findByText(/The Literata Project Authors.*TERMINATION/),
  ).toBeTruthy();
});

test('every dependency has a licence notice', () => {
  expect(licences.libraries.map(({name}) => name)).toEqual(
    expect.arrayContaining(Object.keys(dependencies)),
  );
});
