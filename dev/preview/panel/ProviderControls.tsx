import { useState, type ReactElement } from 'react';
import { FIELD_LABELS, PROVIDER_LABELS } from '../../link-form-labels';
import { callControlApi, type ControlStatus } from '../control-client';

type ProviderStatus = ControlStatus['provider'];

function ComputerControls({
  computer,
}: {
  computer: ProviderStatus['computers'][number];
}): ReactElement {
  const { accountName, computerName, isRunning } = computer;
  const changeComputer = (change: object): void =>
    void callControlApi('/provider/computer', { accountName, computerName, ...change });
  return (
    <>
      <label>
        Hang on Stop
        <input
          type="checkbox"
          defaultChecked={computer.ignoresShutdown}
          onChange={event => changeComputer({ ignoresShutdown: event.target.checked })}
        />
      </label>
      <label>
        Lock for a backup
        <input
          type="checkbox"
          defaultChecked={computer.isBackingUp}
          onChange={event => changeComputer({ isBackingUp: event.target.checked })}
        />
      </label>
      <button onClick={() => changeComputer({ action: isRunning ? 'force_stop' : 'start' })}>
        {isRunning ? 'Crash it' : 'Start it outside Wardroom'}
      </button>
      {computer.ignoresShutdown && (
        <small>
          Force stop is offered 10 s after a Stop on Proxmox VE, and after 5 minutes elsewhere.
        </small>
      )}
    </>
  );
}

function FaultControls({ computers, isDown }: ProviderStatus): ReactElement {
  const [selectedIndex, setSelectedIndex] = useState(0);
  const computer = computers[selectedIndex];
  return (
    <section>
      <label>
        Provider outage
        <input
          type="checkbox"
          defaultChecked={isDown}
          onChange={event =>
            void callControlApi('/provider/outage', { isDown: event.target.checked })
          }
        />
      </label>
      <label>
        Computer
        <select
          value={selectedIndex}
          onChange={event => setSelectedIndex(Number(event.target.value))}
        >
          {computers.map(({ accountName, computerName }, index) => (
            <option key={index} value={index}>
              {computerName} ({accountName.split('-').at(-1)})
            </option>
          ))}
        </select>
      </label>
      {computer && <ComputerControls key={selectedIndex} computer={computer} />}
    </section>
  );
}

function LinkCredentials({ linkInputs }: ProviderStatus): ReactElement {
  const [kind, setKind] = useState('ec2');
  const input = linkInputs.find(candidate => candidate.kind === kind) ?? {};
  return (
    <section>
      <label>
        Provider
        <select value={kind} onChange={event => setKind(event.target.value)}>
          {Object.entries(PROVIDER_LABELS).map(([value, label]) => (
            <option key={value} value={value}>
              {label}
            </option>
          ))}
        </select>
      </label>
      {Object.entries(FIELD_LABELS)
        .filter(([field]) => input[field])
        .map(([field, label]) => (
          <p key={field}>
            <small>{label}</small> <code>{input[field]}</code>
          </p>
        ))}
      <small>
        Enter these as the owner, under Computers, Provider accounts. For a public cloud, tap “Use
        another endpoint” first.
      </small>
    </section>
  );
}

export function ProviderControls({ provider }: Pick<ControlStatus, 'provider'>): ReactElement {
  return (
    <>
      <h2>Fake provider</h2>
      <FaultControls {...provider} />
      <details>
        <summary>Link a stand-in</summary>
        <LinkCredentials {...provider} />
      </details>
    </>
  );
}
