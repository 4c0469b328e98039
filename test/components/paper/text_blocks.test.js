import {splitTextBlocks} from '../../../src/components/paper/text_blocks';

const PARAGRAPH = 'river '.repeat(200);

test('keeps short text in one block', () => {
  expect(splitTextBlocks('fog\n\nriver\n')).toEqual(['fog\n\nriver\n']);
});

test('splits long text between paragraphs', () => {
  expect(splitTextBlocks(`${PARAGRAPH}\n${PARAGRAPH}`)).toEqual([
    PARAGRAPH,
    PARAGRAPH,
  ]);
});

test('puts blank lines at the start of the next block', () => {
  expect(splitTextBlocks(`${PARAGRAPH}\n\n\nfog`)).toEqual([
    PARAGRAPH,
    '\n\nfog',
  ]);
});
