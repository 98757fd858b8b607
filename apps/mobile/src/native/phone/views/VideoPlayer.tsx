import type { ReactElement } from 'react';
import Video from 'react-native-video';
import type { VideoPlayerProps } from '../../views';

export function VideoPlayer({ uri, onError, style }: VideoPlayerProps): ReactElement {
  return (
    <Video
      source={{ uri }}
      controls
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      onError={onError}
      style={style}
    />
  );
}
