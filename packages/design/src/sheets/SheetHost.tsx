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

interface SheetPortalProps extends ContainerProps {
  onClose: () => void;
}

type SheetsById = Record<string, SheetPortalProps>;

const SheetHostContext = createContext<Dispatch<SetStateAction<SheetsById>> | null>(null);
const CloseSheetsContext = createContext(() => {});

/**
 * Draws sheets above the navigator. They are not native modals, because iOS cannot present a picker
 * or a second modal while one is closing. A sheet's content sees only the contexts above the host.
 */
export function SheetHost({ children }: ContainerProps): ReactElement {
  const [sheetsById, setSheetsById] = useState<SheetsById>({});
  const sheets = Object.entries(sheetsById);
  const closeSheets = (): void => sheets.forEach(([, sheet]) => sheet.onClose());
  return (
    <SheetHostContext value={setSheetsById}>
      <CloseSheetsContext value={closeSheets}>
        <Column isFlexible collapsable={false} aria-hidden={sheets.length > 0}>
          {children}
        </Column>
        {sheets.map(([id, sheet]) => (
          <Fragment key={id}>{sheet.children}</Fragment>
        ))}
      </CloseSheetsContext>
    </SheetHostContext>
  );
}

/** Returns a function that dismisses every open sheet, as a press on its backdrop does. */
export function useCloseSheets(): () => void {
  return use(CloseSheetsContext);
}

export function SheetPortal({ children, onClose }: SheetPortalProps): null {
  const setSheetsById = use(SheetHostContext);
  if (!setSheetsById) throw new Error('Sheet requires a SheetHost');
  const id = useId();
  useLayoutEffect(
    () => setSheetsById(sheets => ({ ...sheets, [id]: { children, onClose } })),
    [setSheetsById, id, children, onClose],
  );
  useLayoutEffect(
    () => () => setSheetsById(({ [id]: _removed, ...remaining }) => remaining),
    [setSheetsById, id],
  );

  return null;
}
