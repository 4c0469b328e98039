import {renderApp} from '../support/render_app';

const mockLoadedModules = [];

jest.mock('pdf-lib', () => mockLoadedModules.push('pdf-lib'));
jest.mock('@pdf-lib/fontkit', () => mockLoadedModules.push('fontkit'));

test('launch loads neither pdf-lib nor fontkit', async () => {
  await renderApp();

  expect(mockLoadedModules).toEqual([]);
});
