const fs = require('node:fs');
const path = require('node:path');

function findChromium() {
  const names = ['chromium', 'chromium-browser', 'google-chrome'];
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(path.delimiter)
      .flatMap(directory => names.map(name => path.join(directory, name)))
      .find(candidatePath => fs.existsSync(candidatePath));
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}

module.exports = {findChromium};
