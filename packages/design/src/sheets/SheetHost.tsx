import {
  createContext,
  Fragment,
  use,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Column } from '../layout/Stack';

interface ContainerProps {
  children: ReactNode;
}

type SheetsById = Record<string, ReactNode>;

const SheetHostContext = createContext<Dispatch<SetStateAction<SheetsById>> | null>(null);

/**
 * Draws sheets above the navigator. They are not native modals, because iOS cannot present a picker
 * or a second modal while one is closing. A sheet's content sees only the contexts above the host.
 */
export function SheetHost({ children }: ContainerProps): ReactElement {
  const [sheetsById, setSheetsById] = useState<SheetsById>({});
  const sheets = Object.entries(sheetsById);
  return (
    <SheetHostContext value={setSheetsById}>
      <Column isFlexible collapsable={false} aria-hidden={sheets.length > 0}>
        {children}
      </Column>
      {sheets.map(([id, sheet]) => (
        <Fragment key={id}>{sheet}</Fragment>
      ))}
    </SheetHostContext>
  );
}

export function SheetPortal({ children }: ContainerProps): null {
  const setSheetsById = use(SheetHostContext);
  if (!setSheetsById) throw new Error('Sheet requires a SheetHost');
  const id = useId();
  useLayoutEffect(
    () => setSheetsById(sheets => ({ ...sheets, [id]: children })),
    [setSheetsById, id, children],
  );
  useLayoutEffect(
    () => () => setSheetsById(({ [id]: _removed, ...remaining }) => remaining),
    [setSheetsById, id],
  );
  return null;
}
