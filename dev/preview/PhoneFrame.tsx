import { Icon } from '@wardroom/design';
import { useStore } from '@wardroom/mobile/src/state/store';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { deviceState } from './device-state';

interface PhoneFrameProps {
  children: ReactNode;
}

/** The phone fills a narrower window. `preview.css` has the same breakpoint. */
const WIDE_WINDOW_MIN_WIDTH = 800;
const FRAMED_PHONE = { width: 390, maxHeight: 844, margin: 16 };
const SMALL_PHONE_MAX_WIDTH = 320;
const SMALL_PHONE_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };
const NOTCHED_PHONE_INSETS = { top: 52, right: 0, bottom: 34, left: 0 };

function usePhoneSize(): { width: number; height: number } {
  const { width, height } = useWindowDimensions();
  if (width < WIDE_WINDOW_MIN_WIDTH) return { width, height };
  return {
    width: FRAMED_PHONE.width,
    height: Math.min(FRAMED_PHONE.maxHeight, height - 2 * FRAMED_PHONE.margin),
  };
}

export function PhoneFrame({ children }: PhoneFrameProps): ReactElement {
  const size = usePhoneSize();
  const isOnline = useStore(deviceState.isOnline);
  const insets = size.width <= SMALL_PHONE_MAX_WIDTH ? SMALL_PHONE_INSETS : NOTCHED_PHONE_INSETS;
  return (
    <main className="phone" style={size}>
      <SafeAreaFrameContext value={{ x: 0, y: 0, ...size }}>
        <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      </SafeAreaFrameContext>
      <div aria-hidden className="status-bar" style={{ height: insets.top }}>
        <time>9:41</time>
        <Icon glyph={isOnline ? Wifi : Plane} size={16} />
        <Icon glyph={BatteryFull} />
      </div>
      {insets.bottom > 0 && <div className="home-indicator" />}
    </main>
  );
}
