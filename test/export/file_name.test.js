import {createFileName} from '../../src/export/file_name';

const getName = label =>
  createFileName({date: '2026-03-02', label, extension: 'pdf'});

test.each([
  ['Mum’s café', 'Dayleaf 2026-03-02 Mums café.pdf'],
  ['日本語 हिन्दी', 'Dayleaf 2026-03-02 日本語 हिन्दी.pdf'],
  ['../../notes/a:b*?.exe', 'Dayleaf 2026-03-02 notes a b exe.pdf'],
  ['a\u202Eb\0c%2F', 'Dayleaf 2026-03-02 a b c 2F.pdf'],
  ['❤️ …', 'Dayleaf 2026-03-02.pdf'],
  [null, 'Dayleaf 2026-03-02.pdf'],
])('names the label %j %j', (label, expectedName) => {
  expect(getName(label)).toBe(expectedName);
});

test('stays within 255 bytes', () => {
  expect(Buffer.byteLength(getName('𠮷'.repeat(120)))).toBeLessThanOrEqual(255);
});
