import type { ComponentProps, ReactElement } from 'react';
import { ActionMenu } from '../actions/ActionMenu';
import type { ActionTarget } from '../actions/use-action-restriction';
import { useLatestComputer } from '../use-latest-computers';

interface ComputerMenuProps extends Omit<ComponentProps<typeof ActionMenu>, 'target'> {
  computerId: string;
  teamAccess: Omit<ActionTarget, 'computer'>;
}

/** Follows its computer, also after a change of state has filtered it out of the list. */
export function ComputerMenu({
  computerId,
  teamAccess,
  ...menuProps
}: ComputerMenuProps): ReactElement | null {
  const computer = useLatestComputer(computerId);
  return computer ? <ActionMenu {...menuProps} target={{ ...teamAccess, computer }} /> : null;
}
