import {createFiles} from '../../dev/stand_ins/files';
import {CHUNK_LENGTH, writeTemporaryFile} from '../../src/export/output_file';

test('writes any sizes in order, in chunks of a fixed length', async () => {
  const files = createFiles();
  const parts = [10, 2 * CHUNK_LENGTH, 0, 5].map((length, index) =>
    Buffer.alloc(length, index),
  );

  const {file} = await writeTemporaryFile(files, 'a.pdf', async output => {
    for (const part of parts) {
      await output.write(part);
    }
  });

  const {chunks} = files.getFile(file.uri);
  expect(chunks.map(chunk => chunk.length)).toEqual([
    CHUNK_LENGTH,
    CHUNK_LENGTH,
    15,
  ]);
  expect(Buffer.concat(chunks).equals(Buffer.concat(parts))).toBe(true);
});
