import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { updateAccountEndpoint } from '@wardroom/contracts/account';
import { Settings } from 'luxon';
import { createFakeAssistant } from '../../../../test/app/fake-assistant';
import { pressButton } from '../../../../test/app/interactions';
import { renderApp } from '../../../../test/app/render-app';
import * as bubbleModule from '../chat/messages/Bubble';

jest.useFakeTimers({ advanceTimers: 1 });

/** `history` holds `[question, reply, outcome]` tuples. The other options are those of `createFakeAssistant`. */
async function openAssistant({ history = [], ...options } = {}) {
  const assistant = createFakeAssistant(options);
  for (const exchange of history) assistant.storeExchange(...exchange);
  const app = await renderApp({ server: assistant.server });
  await screen.findByText('No conversations yet');
  await pressButton(/^Assistant/);
  await screen.findByText(/sent to the AI model|Daily limit reached|is unavailable/);
  return {
    ...app,
    ...assistant,
    async sendQuestion(text) {
      fireEvent.changeText(screen.getByPlaceholderText('Ask anything'), text);
      await pressButton('Send');
    },
    sendDelta: text => act(async () => assistant.sendReplyEvent({ type: 'ai.delta', text })),
    finishReply: (body, outcome) => act(async () => assistant.finishReply(body, outcome)),
  };
}

async function startReply(options) {
  const app = await openAssistant(options);
  await app.sendQuestion('Hello');
  await screen.findByLabelText('Writing a reply…');
  return app;
}

describe('replies', () => {
  it('shows the reply as it streams', async () => {
    const { sendDelta } = await startReply();

    await sendDelta('Good ');
    await sendDelta('**morning**');

    expect(screen.getByText('Good morning')).toBeOnTheScreen();
  });

  it('re-renders no bubble for a token', async () => {
    const renderBubble = jest.spyOn(bubbleModule, 'Bubble');
    const { sendDelta } = await startReply({ history: [['Earlier', 'A reply']] });
    await waitFor(() => expect(renderBubble).toHaveBeenCalled());
    await act(() => jest.advanceTimersByTimeAsync(100));
    renderBubble.mockClear();

    await sendDelta('Good');

    expect(renderBubble).not.toHaveBeenCalled();
  });

  it('keeps the text so far after Stop', async () => {
    const { server, finishReply } = await startReply();

    await pressButton('Stop');
    await finishReply('Half', 'stopped');

    expect(server.receivedEvents).toContainEqual(expect.objectContaining({ type: 'ai.stop' }));
    expect(await screen.findByText('Half')).toBeOnTheScreen();
    expect(screen.getByText('You stopped this reply.')).toBeOnTheScreen();
  });

  it('shows a reply that finished while the phone was offline', async () => {
    const { capabilities, sendDelta, finishReply } = await startReply();
    await sendDelta('Half');
    act(() => capabilities.network.isOnline.setValue(false));
    await finishReply('Half and the rest');

    act(() => capabilities.network.isOnline.setValue(true));

    expect(await screen.findByText('Half and the rest')).toBeOnTheScreen();
  });

  it('retries a failed question with the same clientId', async () => {
    const { finishReply, listQuestions } = await startReply();
    await finishReply('', 'failed');

    await pressButton('Retry');

    const [question] = listQuestions();
    expect(listQuestions()).toEqual([question, question]);
  });

  it('retries a reply that was cut short as a new question', async () => {
    const { finishReply } = await startReply();
    await finishReply('Half', 'failed');
    await screen.findByText('The reply was cut short.');

    await pressButton('Retry');

    expect(screen.getAllByText('Hello')).toHaveLength(2);
  });

  it('previews the first line of a reply on the pinned card, without Markdown', async () => {
    const { finishReply } = await startReply();
    await pressButton('Back');

    await finishReply('# The **plan**\nStart early');

    expect(await screen.findByText('The plan')).toBeOnTheScreen();
  });
});

describe('a question from another device', () => {
  it.each([
    ['stopped', 'You stopped this reply.'],
    ['failed', 'The reply was cut short.'],
  ])('marks an earlier %s reply as incomplete', async (outcome, expectedText) => {
    await openAssistant({
      history: [
        ['First', 'Half', outcome],
        ['Second', 'Whole'],
      ],
    });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('shows its reply as in progress', async () => {
    const { status, storeExchange } = await openAssistant();

    status.activeClientIds = [storeExchange('Hello').clientId];

    expect(await screen.findByLabelText('Writing a reply…')).toBeOnTheScreen();
  });
});

describe('a question whose ack is lost', () => {
  async function sendUnackedQuestion() {
    const app = await openAssistant();
    app.server.handleEvent('ai.ask', jest.fn());
    await app.sendQuestion('Hello');
    return app;
  }

  it('returns to the composer before the text typed since', async () => {
    const { server } = await sendUnackedQuestion();
    fireEvent.changeText(screen.getByPlaceholderText('Ask anything'), 'And more');

    await act(async () => server.closeSockets());

    expect(await screen.findByDisplayValue('Hello\nAnd more')).toBeOnTheScreen();
  });

  it('returns to the draft after the user has left the screen', async () => {
    const { server } = await sendUnackedQuestion();
    await pressButton('Back');
    await act(async () => server.closeSockets());
    await screen.findByText(/^Can’t reach/);

    await pressButton(/^Assistant/);

    expect(await screen.findByDisplayValue('Hello')).toBeOnTheScreen();
  });
});

describe('consent', () => {
  it('sends the question once the user agrees', async () => {
    const { server, sendQuestion, listQuestions } = await openAssistant({
      hasAiConsent: false,
    });
    server.handleRequest(updateAccountEndpoint, ({ body }) => ({ ...server.account, ...body }));
    await sendQuestion('Hello');
    await screen.findByText('Provider: Test AI');

    await pressButton('Agree and continue');

    await waitFor(() => expect(listQuestions()).toMatchObject([{ body: 'Hello' }]));
  });

  it('sends nothing and keeps the draft when the user declines', async () => {
    const { sendQuestion, listQuestions } = await openAssistant({
      hasAiConsent: false,
    });
    await sendQuestion('Hello');

    await pressButton('Not now');

    expect(await screen.findByDisplayValue('Hello')).toBeOnTheScreen();
    expect(listQuestions()).toEqual([]);
  });
});

describe('availability', () => {
  afterEach(() => void (Settings.defaultZone = 'system'));

  it.each([
    ['America/Los_Angeles', /today at 4:00\sPM/],
    ['Asia/Tokyo', /tomorrow at 9:00\sAM/],
  ])('gives the reset time of the daily limit in %s', async (zone, expectedText) => {
    Settings.defaultZone = zone;
    jest.setSystemTime(new Date('2027-01-08T12:00:00Z'));

    await openAssistant({ remainingCount: 0, resetsAt: '2027-01-09T00:00:00.000Z' });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('hides the remaining count above ten', async () => {
    await startReply({ remainingCount: 11 });

    expect(screen.queryByText(/left today/)).toBeNull();
  });

  it('shows the remaining count once a reply leaves ten', async () => {
    const { status, finishReply } = await startReply();
    status.remainingCount = 10;

    await finishReply('Good morning');

    expect(await screen.findByText(/^10 .*left today/)).toBeOnTheScreen();
  });

  it('keeps a question that the daily limit rejects in the disabled composer', async () => {
    const { server, status, sendQuestion, sendReplyEvent } = await openAssistant();
    status.remainingCount = 0;
    server.handleEvent('ai.ask', () =>
      sendReplyEvent({ type: 'error', code: 'assistant_limit_reached' }),
    );

    await sendQuestion('Hello');

    expect(await screen.findByPlaceholderText('Limit reached')).toHaveDisplayValue('Hello');
    expect(await screen.findByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('shows that the server has no model', async () => {
    await openAssistant({ isAvailable: false });

    expect(await screen.findByText('The assistant is unavailable')).toBeOnTheScreen();
  });
});

describe('history', () => {
  const history = [['Earlier', 'A **reply**']];

  it('opens offline, with a notice that a question needs a connection', async () => {
    const { capabilities } = await openAssistant({ history });
    await screen.findByText('Earlier');
    await pressButton('Back');
    act(() => capabilities.network.isOnline.setValue(false));

    await pressButton(/^Assistant/);

    expect(await screen.findByText('Earlier')).toBeOnTheScreen();
    expect(screen.getByText('Offline. The assistant needs a connection.')).toBeOnTheScreen();
  });

  it('copies a reply as plain text', async () => {
    const { capabilities } = await openAssistant({ history });

    await pressButton('Copy reply');

    expect(capabilities.copyText).toHaveBeenCalledWith('A reply');
  });

  it("opens a reply's menu through a screen-reader action", async () => {
    await openAssistant({ history });

    fireEvent(await screen.findByLabelText('Copy reply'), 'accessibilityAction');

    expect(await screen.findByRole('button', { name: 'Report' })).toBeOnTheScreen();
  });

  it('is empty after Clear history, even during a reply', async () => {
    await startReply({ history });
    await pressButton('Clear history');
    await screen.findByText('Clear the assistant’s history?');

    await pressButton('Clear history');

    expect(await screen.findByText('How can I help?')).toBeOnTheScreen();
  });
});
