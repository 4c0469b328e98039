/** `npm run dev`: runs Metro, the browser preview and the prompt server. */
const {
  LogError,
  LogOutput,
  Logger,
  createConcurrently,
} = require('concurrently');
const {HOST, getPorts} = require('./ports');
const {SERVER_DIRECTORY, getServerToolPath} = require('./server_tools');

const WITHOUT_SERVER_NOTICE =
  'The journal runs without the prompt server; Guided and Yesterday need it.';

const ports = getPorts();
// A physical iPhone or iPad needs API_HOST=0.0.0.0 to reach the server.
const apiHost = process.env.API_HOST ?? HOST;

const commands = [
  {
    name: 'metro',
    url: `http://localhost:${ports.metro}`,
    command: `react-native start --no-interactive --port ${ports.metro}`,
  },
  {
    name: 'preview',
    url: `http://${HOST}:${ports.preview}`,
    command: 'vite --logLevel warn',
  },
];
try {
  commands.push({
    name: 'api',
    url: `http://${apiHost}:${ports.api}`,
    command: `"${getServerToolPath(
      'python',
    )}" -m dev --host ${apiHost} --port ${ports.api}`,
    cwd: SERVER_DIRECTORY,
    env: {PYTHONUNBUFFERED: '1'},
  });
} catch (error) {
  console.warn(`${error.message}\n${WITHOUT_SERVER_NOTICE}\n`);
}

for (const {name, url} of commands) {
  console.log(`${name.padEnd(8)} ${url}`);
}
console.log('Press Ctrl-C to stop.\n');

const logger = new Logger({});
const group = createConcurrently(commands, {
  logger,
  outputStream: process.stdout,
  prefixColors: 'auto',
  controllers: [new LogError({logger}), new LogOutput({logger})],
});

// Ctrl-C reaches the commands directly too, and uvicorn takes a second SIGINT
// as an order to abort, so every signal is forwarded as SIGTERM.
let isStopping = false;
for (const signal of ['SIGHUP', 'SIGINT', 'SIGTERM']) {
  process.on(signal, () => {
    isStopping = true;
    group.commands.forEach(command => command.kill('SIGTERM'));
  });
}

group.commands
  .find(({name}) => name === 'api')
  ?.close.subscribe(() => {
    if (!isStopping) {
      console.warn(WITHOUT_SERVER_NOTICE);
    }
  });
group.result.catch(() => {
  process.exitCode = isStopping ? 0 : 1;
});
