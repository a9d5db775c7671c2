// Runs route-manager as an operator would, in a process of its own.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const MAIN = path.resolve(import.meta.dirname, '../cli/main.js');

/** `through` is a command that runs the rest of its arguments, such as `unshare`. */
export function startCommand(args, env, through = []) {
  const [program, ...rest] = [...through, process.execPath, MAIN, ...args];
  const child = spawn(program, rest, { env: { PATH: process.env.PATH, ...env } });
  const run = { child, output: '', ended: once(child, 'close').then(([code]) => code) };
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (run.output += chunk));
  return run;
}

/** Gives `{ code, output }` once the command has ended. */
export async function runCommand(args, { env, input = '', through } = {}) {
  const run = startCommand(args, env, through);
  run.child.stdin.end(input);
  return { code: await run.ended, output: run.output };
}

/** Starts `serve` on a loopback port. Gives `{ url, pid, output, stop(signal) }`; `stop` gives the exit code. */
export async function spawnServer(env, through) {
  const run = startCommand(['serve'], { PORT: '0', HOST: '127.0.0.1', ...env }, through);
  const url = await new Promise((resolve, reject) => {
    run.child.stdout.on('data', function findUrl() {
      const ready = run.output.match(/Ready at (\S+)\n/);
      if (!ready) return;
      run.child.stdout.off('data', findUrl);
      resolve(ready[1]);
    });
    run.ended.then(() => reject(new Error(`The server ended: ${run.output}`)));
  });
  return {
    url,
    pid: run.child.pid,
    get output() {
      return run.output;
    },
    stop(signal = 'SIGTERM') {
      run.child.kill(signal);
      return run.ended;
    },
  };
}
