import { test as baseTest, expect } from '@playwright/test';

import { Preview } from './Preview';

export { expect };

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

const isExternalUrl = (url: URL) => url.protocol.startsWith('http') && !LOOPBACK_HOSTS.includes(url.hostname);

export const test = baseTest.extend<{ preview: Preview; expectedFault: RegExp | null }>({
  /** Matches the faults that a test causes on purpose. */
  expectedFault: [null, { option: true }],

  /** Fails the test on a console warning or error, an uncaught exception or a request to another host. */
  context: async ({ context, expectedFault }, runTest) => {
    const faults = new Set<string>();
    context.on('console', (message) => {
      const type = message.type();
      if (type === 'warning' || type === 'error') faults.add(`console.${type}: ${message.text()}`);
    });
    context.on('weberror', (webError) => faults.add(`Uncaught ${webError.error().stack}`));
    await context.route(isExternalUrl, (route) => {
      faults.add(`Blocked request: ${route.request().url()}`);
      return route.abort();
    });
    // Disconnects Fast Refresh, so that saving a source file does not reload a page during a test.
    await context.routeWebSocket(/\/(hot|message)$/, () => undefined);

    await runTest(context);

    expect(
      [...faults].filter((fault) => !expectedFault?.test(fault)),
      'browser faults',
    ).toEqual([]);
  },

  preview: ({ page }, runTest) => runTest(new Preview(page)),
});
