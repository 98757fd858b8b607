import { buildAction, buildComputer, TEAMMATE } from '../../../../../test/app/computers';
import {
  findIncompleteAction,
  formatAction,
  formatActionNote,
  formatActionOutcome,
} from './action-text';

it.each([
  [{ outcome: 'pending' }, 'Dr. Sam Lee asked to stop it'],
  [{ outcome: 'timed_out' }, 'Dr. Sam Lee asked to stop it'],
  [{ outcome: 'failed' }, 'Dr. Sam Lee tried to stop it'],
  [{ outcome: 'succeeded' }, 'Dr. Sam Lee stopped it'],
  [{ outcome: 'succeeded', isForced: true }, 'Dr. Sam Lee forced it to stop'],
  [{ outcome: 'succeeded', isScheduled: true }, 'Stopped on schedule'],
  [
    { outcome: 'succeeded', kind: 'restart', isRequestedOnly: true },
    'Dr. Sam Lee asked to restart it',
  ],
])('formats an action with %j as "%s"', (fields, expected) => {
  expect(formatAction(buildAction({ actor: TEAMMATE, ...fields }), 'another-user')).toBe(expected);
});

it.each([
  ['pending', 'Your provider didn’t confirm the request.'],
  ['timed_out', 'Your provider didn’t confirm the request.'],
  ['succeeded', undefined],
])('formats the note of an unconfirmed action that is %s as %p', (outcome, expected) => {
  expect(formatActionNote(buildAction({ outcome, isUnconfirmed: true }))).toBe(expected);
});

it('reports a restart that cannot be observed as requested', () => {
  const action = buildAction({ kind: 'restart', outcome: 'succeeded', isRequestedOnly: true });

  expect(formatActionOutcome(action, 'render-01')).toBe('Restart requested for render-01');
});

it('omits a failed action once the computer has changed state', () => {
  const lastAction = buildAction({ outcome: 'failed', finishedAt: '2025-03-10T09:00:00.000Z' });
  const computer = buildComputer({ lastAction, stateChangedAt: '2025-03-10T09:01:00.000Z' });

  expect(findIncompleteAction(computer)).toBeUndefined();
});
