import { signInResultSchema } from '@wardroom/contracts/auth';
import { App } from '@wardroom/mobile/src/App';
import { appModules } from '@wardroom/mobile/src/modules';
import { startBackgroundFetch } from '@wardroom/mobile/src/modules/background-fetch';
import { createServices } from '@wardroom/mobile/src/services/services';
import { createRoot } from 'react-dom/client';
import { browserCapabilities } from './capabilities';
import { callControlApi } from './control-client';
import { Panel } from './panel/Panel';
import { PhoneFrame } from './PhoneFrame';

const services = createServices(`${location.origin}/server`, browserCapabilities);
startBackgroundFetch(services, appModules);

async function signInAs(email: string): Promise<void> {
  const result = signInResultSchema.parse(await callControlApi('/logins', { email }));
  await services.session.startSession(result);
}

/** `?login=<e-mail>` signs in before the app starts, and `?link=<url>` launches it with a link. */
async function startPreview(): Promise<void> {
  const loginEmail = new URLSearchParams(location.search).get('login');
  history.replaceState(null, '', '/');
  if (loginEmail) await signInAs(loginEmail).catch(reportError);

  const container = document.getElementById('root');
  if (!container) throw new Error('index.html has no #root element');
  createRoot(container).render(
    <>
      <PhoneFrame>
        <App services={services} />
      </PhoneFrame>
      <Panel onLogin={email => void signInAs(email)} />
    </>,
  );
}

void startPreview();
