import {
  createContext,
  Fragment,
  use,
  useCallback,
  useEffect,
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

type SheetsById = Record<string, ReactNode>;

const SheetHostContext = createContext<Dispatch<SetStateAction<SheetsById>> | null>(null);
const CloseHandlersContext = createContext(new Set<() => void>());

/**
 * Draws sheets above the navigator. They are not native modals, because iOS cannot present a picker
 * or a second modal while one is closing. A sheet's content sees only the contexts above the host.
 */
export function SheetHost({ children }: ContainerProps): ReactElement {
  const [sheetsById, setSheetsById] = useState<SheetsById>({});
  const [closeHandlers] = useState(() => new Set<() => void>());
  const sheets = Object.entries(sheetsById);
  return (
    <SheetHostContext value={setSheetsById}>
      <CloseHandlersContext value={closeHandlers}>
        <Column isFlexible collapsable={false} aria-hidden={sheets.length > 0}>
          {children}
        </Column>
        {sheets.map(([id, sheet]) => (
          <Fragment key={id}>{sheet}</Fragment>
        ))}
      </CloseHandlersContext>
    </SheetHostContext>
  );
}

/** Returns a function that dismisses every open sheet, as a press on its backdrop does. */
export function useCloseSheets(): () => void {
  const closeHandlers = use(CloseHandlersContext);
  return useCallback(() => closeHandlers.forEach(closeSheet => closeSheet()), [closeHandlers]);
}

export function SheetPortal({ children, onClose }: SheetPortalProps): null {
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

  const closeHandlers = use(CloseHandlersContext);
  useEffect(() => {
    closeHandlers.add(onClose);
    return () => void closeHandlers.delete(onClose);
  }, [closeHandlers, onClose]);
  return null;
}
