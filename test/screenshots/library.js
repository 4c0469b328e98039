import {captureScreen} from '../e2e/support';

captureScreen('library_empty', {}, page =>
  page.getByText('Your first page is waiting').waitFor(),
);

const SAMPLE = {journal: 'sample'};

captureScreen('library_entries', SAMPLE, page =>
  page.getByTestId('entry-cell').first().waitFor(),
);
