import { existsSync } from 'node:fs';
import { ConfigError } from './config/config';

/** Variables that are already set take precedence over `.env`. */
export function loadEnvironmentFile(): void {
  if (existsSync('.env')) process.loadEnvFile('.env');
}

/** The listeners stay registered, because npm forwards a signal that the terminal has also sent. */
export function waitForShutdownSignal(): Promise<void> {
  return new Promise(resolve => {
    process.on('SIGINT', () => resolve());
    process.on('SIGTERM', () => resolve());
  });
}

/** Runs an entry point with `.env` loaded, and exits with status 1 when it throws. */
export async function runProcess(main: () => Promise<void>): Promise<void> {
  loadEnvironmentFile();
  try {
    await main();
  } catch (error) {
    // A system call's message, such as "listen EADDRINUSE", already names the cause.
    const isOperatorError =
      error instanceof ConfigError || (error instanceof Error && 'syscall' in error);
    console.error(isOperatorError ? error.message : error);
    process.exit(1);
  }
}
