import { chromium, type Browser, type Page } from '@playwright/test';
import { LAUNCH_OPTIONS } from '@test/support/chromium';
import { build } from 'esbuild';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';

const ENTRY = `
  import { platformNetwork } from '@/services/network/platform-network.web';
  import { createPlatformStorage } from '@/services/storage/platform-storage.web';

  const storage = createPlatformStorage();

  window.heard = [];
  platformNetwork.subscribe(online => heard.push(online));
  window.claim = async takeOver => {
    window.account = await storage.openAccount('user', { takeOver, onLost: () => (window.lost = true) });

    return account !== null;
  };`;

let browser: Browser;
let body: string;

beforeAll(async () => {
  const { outputFiles } = await build({
    stdin: { contents: ENTRY, resolveDir: process.cwd() },
    tsconfig: 'tsconfig.base.json',
    bundle: true,
    write: false
  });

  body = `<script>${outputFiles[0].text}</script>`;
  browser = await chromium.launch(LAUNCH_OPTIONS);
});
afterAll(() => browser.close());

async function openTabs(count: number) {
  const context = await browser.newContext();

  onTestFinished(() => context.close());
  await context.route('**', route =>
    route.fulfill({ contentType: 'text/html; charset=utf-8', body })
  );

  for (let n = 0; n < count; n++) {
    await (await context.newPage()).goto('https://ironcue.test/');
  }

  return context.pages();
}

function claim(tab: Page, takeOver = false) {
  return tab.evaluate(`claim(${takeOver})`);
}

it('keeps values across a reload, which is not taken for a second tab', async () => {
  const [tab] = await openTabs(1);

  await claim(tab);
  await tab.evaluate(
    `Promise.all(['a/1', 'a/2', 'b/1'].map(key => account.set(key, 'kept')))`
  );
  await tab.evaluate(`account.remove('a/1')`);
  await tab.reload();

  expect(await claim(tab)).toBe(true);
  expect(await tab.evaluate(`account.keys('a/')`)).toEqual(['a/2']);
  expect(await tab.evaluate(`account.get('a/2')`)).toBe('kept');
});

it('gives an account to one tab at a time', async () => {
  const [first, second] = await openTabs(2);

  await claim(first);
  await first.evaluate(`account.set('set', 'first')`);
  expect(await claim(second)).toBe(false);
  expect(await claim(second, true)).toBe(true);

  await first.waitForFunction('window.lost');
  await expect(first.evaluate(`account.set('set', 'stale')`)).rejects.toThrow(
    'closed'
  );
  expect(await second.evaluate(`account.get('set')`)).toBe('first');

  await second.evaluate('account.close()');
  expect(await claim(first)).toBe(true);
  expect(await second.evaluate('window.lost')).toBeUndefined();
});

it('reports going offline and coming back', async () => {
  const [tab] = await openTabs(1);

  await tab.context().setOffline(true);
  await tab.waitForFunction('heard.length === 2');
  await tab.context().setOffline(false);
  await tab.waitForFunction('heard.length === 3');

  expect(await tab.evaluate('heard')).toEqual([true, false, true]);
});
