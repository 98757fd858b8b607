import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useBackButton } from '../controls/use-back-button';
import { motionDurationMs } from '../theme/tokens';
import { SheetContent, type SheetContentProps } from './SheetContent';
import { SheetPortal } from './SheetHost';
import { SheetPanel } from './SheetPanel';

interface SheetProps extends SheetContentProps {
  isOpen: boolean;
  onClose: () => void;
  /** The dialog's name for screen readers. */
  label: string;
}

/** A bottom sheet. The backdrop, a downward drag and Android's back button call `onClose`. */
export function Sheet({
  isOpen,
  onClose,
  label,
  children,
  footer,
}: SheetProps): ReactElement | null {
  // The last open content stays on screen while the sheet slides out.
  const [visibleContent, setVisibleContent] = useState<SheetContentProps | null>(null);
  const hasNewContent = visibleContent?.children !== children || visibleContent?.footer !== footer;
  if (isOpen && hasNewContent) setVisibleContent({ children, footer });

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
        <SheetContent {...visibleContent} />
      </SheetPanel>
    </SheetPortal>
  );
}
