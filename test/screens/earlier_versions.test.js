import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  drawStroke,
  openNewPage,
  waitUntilSaved,
} from '../support/render_editor';

function chooseMenuItem(title) {
  const menu = screen.getByLabelText('More');
  const {id} = menu.props.actions.find(action => action.title === title);
  fireEvent(menu, 'pressAction', {nativeEvent: {event: id}});
}

test('Earlier versions leaves the preview of a version that has been removed', async () => {
  const {connection} = await openNewPage();
  drawStroke(200);
  await waitUntilSaved();
  await act(async () =>
    fireEvent.press(screen.getByRole('button', {name: 'Delete page'})),
  );
  await act(async () => chooseMenuItem('Earlier versions'));
  fireEvent.press(await screen.findByRole('button', {name: /Cleared page/}));
  await screen.findByRole('button', {name: 'All versions'});

  await connection.execute('DELETE FROM pageVersions');
  // Its save is the commit that makes the sheet read again.
  drawStroke(300);

  expect(await screen.findByText('No earlier versions')).toBeOnTheScreen();
});
