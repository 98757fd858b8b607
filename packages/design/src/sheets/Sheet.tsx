import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useBackButton } from '../controls/use-back-button';
import { motionDurationMs } from '../theme/tokens';
import { SheetPortal } from './SheetHost';
import { SheetPanel } from './SheetPanel';

interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** The dialog's name for screen readers. */
  label: string;
  children: ReactNode;
}

/** A bottom sheet. The backdrop, a downward drag and Android's back button call `onClose`. */
export function Sheet({ isOpen, onClose, label, children }: SheetProps): ReactElement | null {
  // The last open content stays on screen while the sheet slides out.
  const [visibleContent, setVisibleContent] = useState<ReactNode>(null);
  if (isOpen && visibleContent !== children) setVisibleContent(children);

  const isClosing = !isOpen && visibleContent !== null;
  useEffect(() => {
    if (!isClosing) return;
    const timer = setTimeout(() => setVisibleContent(null), motionDurationMs.normal);
    return () => clearTimeout(timer);
  }, [isClosing]);

  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  useBackButton(isOpen, onClose);

  if (visibleContent === null) return null;
  return (
    <SheetPortal onClose={onClose}>
      <SheetPanel isOpen={isOpen} onClose={onClose} label={label}>
        {visibleContent}
      </SheetPanel>
    </SheetPortal>
  );
}
