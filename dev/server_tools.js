const fs = require('node:fs');
const path = require('node:path');

const SERVER_DIRECTORY = path.join(__dirname, '../server');

/** Returns the path of a program in the server's virtual environment. */
function getServerToolPath(name) {
  const toolPath = path.join(SERVER_DIRECTORY, '.venv/bin', name);
  if (!fs.existsSync(toolPath)) {
    throw new Error(
      "The prompt server's packages are not installed. Run:\n" +
        '  (cd server && python3 -m venv .venv && .venv/bin/pip install -r requirements-dev.txt)',
    );
  }
  return toolPath;
}

module.exports = {SERVER_DIRECTORY, getServerToolPath};
