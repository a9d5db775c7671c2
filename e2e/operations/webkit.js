// Debian's WebKitGTK under Xvfb, worked through WebDriver, since Playwright drives only its own build of WebKit.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';
import { expect, onTestFinished, vi } from 'vitest';
import { freePort } from './support.js';

const ARGS = ['--automation', '--enable-mock-capture-devices=true', '--features=-MockCaptureDevicesPrompt'];

// Runs in the page: the enabled control that is uppermost on screen, and whose accessible name matches.
function findControl(pattern) {
  const nameOf = (element) =>
    element.getAttribute('aria-label') ?? element.innerText.replace(/[\ue000-\uf8ff]/g, '').trim();
  const controls = document.querySelectorAll('button, input, textarea, [role=button], [role=tab], [role=img]');
  return [...controls].find((element) => {
    if (!new RegExp(pattern).test(nameOf(element)) || element.matches(':disabled, [aria-disabled=true]')) return false;
    element.scrollIntoView({ block: 'nearest' });
    const { x, y, width, height } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  });
}

/** A phone-sized window, which closes with the test. A name is a whole accessible name, or a pattern. */
export async function openWebKit() {
  const port = await freePort();
  // Under the C locale, navigator.language is no valid tag.
  const env = { ...process.env, LC_ALL: 'en_GB.UTF-8' };
  const driver = spawn('xvfb-run', ['-a', 'WebKitWebDriver', `--port=${port}`], {
    env,
    detached: true,
    stdio: 'ignore',
  });
  onTestFinished(() => process.kill(-driver.pid) && once(driver, 'exit'));

  async function call(path, body) {
    const reply = await fetch(
      `http://127.0.0.1:${port}${path}`,
      body && { method: 'POST', body: JSON.stringify(body) },
    );
    const { value } = await reply.json();
    if (!reply.ok) throw new Error(`${path}: ${value.error} ${value.message}`);
    return value;
  }
  await expect.poll(() => call('/status')).toMatchObject({ ready: true });
  const libraries = readdirSync('/usr/lib').find((name) => name.endsWith('-linux-gnu'));
  const browser = { binary: `/usr/lib/${libraries}/webkit2gtk-4.1/MiniBrowser`, args: ARGS };
  const { sessionId } = await call('/session', {
    capabilities: { alwaysMatch: { 'webkitgtk:browserOptions': browser } },
  });
  const send = (path, body) => call(`/session/${sessionId}${path}`, body);
  await send('/window/rect', { width: 390, height: 700 });

  const evaluate = (script, ...args) => send('/execute/sync', { script: `return (${script})(...arguments)`, args });
  // WebDriver does not wait for a control to appear, or to stop moving.
  const onControl = (name, use) =>
    vi.waitFor(async () => {
      const element = await evaluate(findControl, name.source ?? `^${name}$`);
      if (!element) throw new Error(`No control is named ${name}`);
      await use(element);
    }, 30_000);
  const act = (name, action, body) =>
    onControl(name, (element) => send(`/element/${Object.values(element)[0]}/${action}`, body));

  return {
    send,
    evaluate,
    goto: (url) => send('/url', { url }),
    reload: () => send('/refresh', {}),
    shows: (words) => expect.poll(() => evaluate(() => document.body.innerText)).toMatch(words),
    // The app ignores a tap in the half second after its control has come into view.
    async tap(name) {
      await onControl(name, () => setTimeout(700));
      await act(name, 'click', {});
    },
    fill: (name, text) => act(name, 'value', { text }),
    /** Drags through `points`, each `[x, y]` from the control's centre. */
    draw: (name, points) =>
      onControl(name, async (origin) => {
        const [first, ...rest] = points.map(([x, y]) => ({ type: 'pointerMove', origin, x, y }));
        const actions = [first, { type: 'pointerDown', button: 0 }, ...rest, { type: 'pointerUp', button: 0 }];
        await send('/actions', { actions: [{ type: 'pointer', id: 'finger', actions }] });
      }),
  };
}
