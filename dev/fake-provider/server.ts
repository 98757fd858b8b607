import { Hono } from 'hono';
import { serveApp, type LoopbackServer } from '../serve-app';

export const FAKE_PROVIDER_TOKEN = 'dev-northlight';

export interface FakeProvider extends LoopbackServer {
  setOutage: (token: string, isDown: boolean) => void;
  hasOutage: (token: string) => boolean;
}

export async function startFakeProvider({ port }: { port?: number } = {}): Promise<FakeProvider> {
  const outages = new Map<string, boolean>();
  return {
    ...(await serveApp(new Hono(), port)),
    setOutage: (token, isDown) => outages.set(token, isDown),
    hasOutage: token => outages.get(token) ?? false,
  };
}
