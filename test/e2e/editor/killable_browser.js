import {spawn} from 'node:child_process';
import {once} from 'node:events';
import readline from 'node:readline';
import {chromium} from '@playwright/test';
import {findChromium} from '../../../dev/find_chromium';

async function readEndpoint(stream) {
  for await (const line of readline.createInterface({input: stream})) {
    const match = line.match(/^DevTools listening on (.+)/);
    if (match) {
      return match[1];
    }
  }
  throw new Error('Chromium exited before it printed its DevTools endpoint');
}

/**
 * Starts Chromium on `profileDirectory`, in a process group of its own. Returns
 * `{page, killBrowser}`; `killBrowser` sends that group SIGKILL.
 */
export async function launchKillableBrowser(profileDirectory) {
  const child = spawn(
    findChromium(),
    [
      '--headless',
      '--no-sandbox',
      '--no-first-run',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-dev-shm-usage',
      '--disable-extensions',
      '--remote-debugging-port=0',
      `--user-data-dir=${profileDirectory}`,
      'about:blank',
    ],
    {detached: true, stdio: ['ignore', 'ignore', 'pipe']},
  );
  const exit = once(child, 'exit');
  let isKilled = false;
  function killBrowser() {
    if (!isKilled) {
      isKilled = true;
      process.kill(-child.pid, 'SIGKILL');
    }
    return exit;
  }

  try {
    const endpoint = await readEndpoint(child.stderr);
    child.stderr.resume();
    const browser = await chromium.connectOverCDP(endpoint);
    return {page: await browser.contexts()[0].newPage(), killBrowser};
  } catch (error) {
    await killBrowser();
    throw error;
  }
}
