import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const CLI = fileURLToPath(new URL('../cli.js', import.meta.url));

/** Runs `meter-tracker ARGS` as a process of its own, with no settings but `settings`. */
export function launch(args, settings, { cli = CLI, cwd } = {}) {
  const child = spawn(process.execPath, [cli, ...args], { cwd, env: { PATH: process.env.PATH, ...settings } });
  let output = '';
  let wake = () => {};
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => {
      output += text;
      wake();
    });
  }
  const ended = once(child, 'close').then(([code]) => ({ code, output }));

  /** Waits until the output, from character `from` on, matches. */
  async function printed(pattern, from = 0) {
    while (!pattern.test(output.slice(from))) {
      if (await Promise.race([ended, new Promise((resolve) => (wake = resolve))]))
        throw new Error(`meter-tracker ${args.join(' ')} ended without printing ${pattern}:\n${output}`);
    }
    return pattern.exec(output.slice(from));
  }

  return {
    ended,
    printed,
    output: () => output,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}

/** Waits until a launched `start` listens, and gives it as a backend for `startRollout` and `signIn`. */
export async function listening(server) {
  const [, url, token] = await server.printed(/Meter Tracker (?:is )?at (\S+?)\/(?:app|setup\?token=(\S+))\n/);
  let read = 0;
  async function codeFor(email) {
    const mail = await server.printed(new RegExp(`Mail to ${email}\\nSubject: .*(\\d{8})`), read);
    read += mail.index + mail[0].length;
    return mail[1];
  }
  return { ...server, url, setupToken: () => token, codeFor };
}
