import {expect, test as baseTest} from '@playwright/test';

export {expect};

export const test = baseTest.extend({
  /**
   * Fails a test whose pages throw or log an error. A test that provokes one
   * calls `allowConsoleError(pattern)`.
   */
  allowConsoleError: [
    async ({context}, use) => {
      // Chromium logs every failed request, even one that the app handles.
      const allowedPatterns = [/^Failed to load resource/];
      const errors = [];
      context.on('weberror', event => errors.push(String(event.error().stack)));
      context.on('console', message => {
        if (message.type() === 'error') {
          errors.push(message.text());
        }
      });
      await use(pattern => allowedPatterns.push(pattern));
      const unexpectedErrors = errors.filter(
        error => !allowedPatterns.some(pattern => pattern.test(error)),
      );
      expect(unexpectedErrors, 'errors in the browser console').toEqual([]);
    },
    {auto: true},
  ],
});
