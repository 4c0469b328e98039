import {Zip, ZipPassThrough} from 'fflate';
import {checkLimits} from './format';

/** Writes a zip to `output` within the backup limits, one member at a time. */
export function createZipWriter(output) {
  const pendingChunks = [];
  let memberCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    pendingChunks.push(chunk);
  });

  async function writePendingChunks() {
    for (const chunk of pendingChunks.splice(0)) {
      checkLimits({archiveLength: output.length + chunk.length});
      await output.write(chunk);
    }
  }

  return {
    /** Stores `bytes` uncompressed: strokes are packed already. */
    addMember(name, bytes) {
      memberCount += 1;
      checkLimits({memberCount, memberLength: bytes.length});
      const member = new ZipPassThrough(name);
      zip.add(member);
      member.push(bytes, true);
      return writePendingChunks();
    },

    finish() {
      zip.end();
      return writePendingChunks();
    },
  };
}
