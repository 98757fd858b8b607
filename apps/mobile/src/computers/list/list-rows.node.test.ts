import { buildAlert, buildComputer, buildLink } from '../../../../../test/app/computers';
import { buildListRows, searchComputers } from './list-rows';

const running = buildComputer({ name: 'a' });
const paused = buildComputer({ name: 'b', state: 'error', errorReason: 'paused' });
const crashed = buildComputer({ name: 'c', state: 'stopped' });

it("orders an alert, which replaces its computer's row, before errors and the rest", () => {
  const alert = buildAlert([crashed]);

  expect(buildListRows([running, paused, crashed], [alert], false)).toEqual([
    alert,
    paused,
    running,
  ]);
});

it('keeps the rows of computers that share an alert, above the rest', () => {
  const alert = buildAlert([paused, crashed]);

  expect(buildListRows([running, paused, crashed], [alert], false)).toEqual([
    alert,
    paused,
    crashed,
    running,
  ]);
});

it('omits the alert of a computer that a filter excludes', () => {
  expect(buildListRows([running], [buildAlert([crashed])], true)).toEqual([running]);
});

it("finds a computer by its link's name", () => {
  const cloudComputer = buildComputer({ linkId: 'cloud' });
  const links = [buildLink(), buildLink({ id: 'cloud', name: 'Hetzner' })];

  expect(searchComputers({ computers: [running, cloudComputer], links }, 'hetz')).toEqual([
    cloudComputer,
  ]);
});
