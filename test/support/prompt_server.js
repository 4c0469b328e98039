import http from 'node:http';
import {text as readText} from 'node:stream/consumers';
import PromptService from '../../src/api/PromptService';
import {createPromptList} from './prompt_fixtures';

const servers = [];

afterEach(() => {
  for (const server of servers.splice(0)) {
    server.closeAllConnections();
    server.close();
  }
});

/**
 * Starts a stand-in prompt server for one test. Returns its recorded `requests`,
 * a `promptService` that calls it, and `setReply({status, promptCount, body,
 * delay})`, where `body` replaces the fixture and `delay` is a promise that the
 * response waits for.
 */
export async function startPromptServer(initialReply = {}) {
  const requests = [];
  let reply = initialReply;

  const server = http.createServer(async (request, response) => {
    const {status = 200, promptCount, body, delay} = reply;
    const {method, url, headers} = request;
    requests.push({method, url, headers, body: await readText(request)});
    await delay;
    const [, , source, date] = url.split('/');
    const content = body ?? createPromptList({source, date, promptCount});
    response
      .writeHead(status, {'Content-Type': 'application/json'})
      .end(typeof content === 'string' ? content : JSON.stringify(content));
  });
  servers.push(server);
  await new Promise(resolve => server.listen(0, '127.0.0.1', resolve));

  return {
    requests,
    promptService: new PromptService({
      baseUrl: `http://127.0.0.1:${server.address().port}`,
    }),
    setReply(nextReply) {
      reply = nextReply;
    },
  };
}
