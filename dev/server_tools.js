const fs = require('node:fs');
const path = require('node:path');

const SERVER_DIRECTORY = path.join(__dirname, '../server');

/** Returns the path of a program in the server's virtual environment. */
function getServerToolPath(name) {
  const toolPath = path.join(SERVER_DIRECTORY, '.venv/bin', name);
  if (!fs.existsSync(toolPath)) {
    throw new Error(
      "The prompt server's packages are not installed. Run:\n" +
        '  python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt',
    );
  }
  return toolPath;
}

module.exports = {SERVER_DIRECTORY, getServerToolPath};
