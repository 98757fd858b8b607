import { buildAlert, buildComputer } from '../../../../../test/app/computers';
import { formatAlertComputers, formatComputerAlert } from './alert-text';

it('does not report an unknown state for a computer that is stopped after its node returned', () => {
  const computer = buildComputer({ state: 'stopped' });
  const alert = buildAlert([computer], { kind: 'node_offline' });

  expect(formatComputerAlert(alert, computer, Date.now())).toMatch(/^It had a problem /);
});

it('lists three names and the count of the rest', () => {
  const alert = buildAlert([...'abcde'].map(name => buildComputer({ name })));

  expect(formatAlertComputers(alert)).toBe('a, b, c and 2 more');
});
