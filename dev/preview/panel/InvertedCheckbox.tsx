import { useStore, type Store } from '@wardroom/mobile/src/state/store';
import type { ReactElement } from 'react';

interface InvertedCheckboxProps {
  label: string;
  store: Store<boolean>;
}

/** Checked while `store` holds false. */
export function InvertedCheckbox({ label, store }: InvertedCheckboxProps): ReactElement {
  const value = useStore(store);
  return (
    <label>
      {label} <input type="checkbox" checked={!value} onChange={() => store.setValue(!value)} />
    </label>
  );
}
