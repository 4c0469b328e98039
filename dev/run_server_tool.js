/** Usage: node dev/run_server_tool.js TOOL [arguments]. Runs it in server/. */
const {spawnSync} = require('node:child_process');
const {SERVER_DIRECTORY, getServerToolPath} = require('./server_tools');

const [toolName, ...toolArguments] = process.argv.slice(2);
try {
  const {status} = spawnSync(getServerToolPath(toolName), toolArguments, {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
  process.exitCode = status ?? 1;
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
