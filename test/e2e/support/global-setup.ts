import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export default async function startStack() {
  const stack = fork(path.join(import.meta.dirname, 'stack-process.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  const exited = once(stack, 'exit');
  const [urls] = await Promise.race([once(stack, 'message'), exited]);
  if (!urls?.previewUrl) throw new Error(`the test stack exited with status ${stack.exitCode}`);
  // Playwright's workers inherit this process's environment.
  process.env.WARDROOM_STACK_URLS = JSON.stringify(urls);

  return async function stopStack() {
    stack.disconnect();
    await exited;
  };
}
