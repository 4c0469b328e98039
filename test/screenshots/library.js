import {captureScreen} from '../e2e/support';

captureScreen('library_empty', {}, page =>
  page.getByText('Your first page is waiting').waitFor(),
);
