import {titleSchema} from '../../src/utils/validation';

test('replaces half an emoji in a title', () => {
  expect(titleSchema.parse('Rain \ud83d')).toBe('Rain \uFFFD');
});

test('keeps a whole emoji in a title', () => {
  expect(titleSchema.parse('Rain 😀')).toBe('Rain 😀');
});
