import { useState, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsAppLocked } from '../../shell/use-is-app-locked';
import { useServices } from '../../services/context';
import { VIEWER_BAR_HEIGHT } from './ViewerHeader';
import { ViewerNotice } from './ViewerNotice';

interface ViewerVideoProps {
  uri: string;
}

/** Inset, so that the header and the footer cover none of the player's controls. */
export function ViewerVideo({ uri }: ViewerVideoProps): ReactElement | null {
  const { VideoPlayer } = useServices().capabilities;
  const { top, bottom } = useSafeAreaInsets();
  const [hasFailed, setHasFailed] = useState(false);
  const isAppLocked = useIsAppLocked();
  // The player resumes in the foreground, and would be audible behind the lock screen.
  if (isAppLocked) return null;
  if (hasFailed) return <ViewerNotice reason="unplayable" />;
  return (
    <VideoPlayer
      uri={uri}
      onError={() => setHasFailed(true)}
      style={{
        flex: 1,
        marginTop: top + VIEWER_BAR_HEIGHT,
        marginBottom: bottom + VIEWER_BAR_HEIGHT,
      }}
    />
  );
}
