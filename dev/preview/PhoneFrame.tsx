import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

interface PhoneFrameProps {
  children: ReactNode;
}

const SMALL_PHONE_MAX_WIDTH = 320;
const SMALL_PHONE_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };
const NOTCHED_PHONE_INSETS = { top: 52, right: 0, bottom: 34, left: 0 };

export function PhoneFrame({ children }: PhoneFrameProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const insets = width <= SMALL_PHONE_MAX_WIDTH ? SMALL_PHONE_INSETS : NOTCHED_PHONE_INSETS;
  return (
    <main className="phone">
      <SafeAreaFrameContext value={{ x: 0, y: 0, width: width < 800 ? width : 390, height }}>
        <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      </SafeAreaFrameContext>
      <div aria-hidden className="status-bar" style={{ height: insets.top }}>
        9:41
      </div>
      {insets.bottom > 0 && <div className="home-indicator" />}
    </main>
  );
}
