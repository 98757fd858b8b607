import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useImageSize } from '../use-attachment-uri';
import { useZoomGesture, type ZoomGestureProps } from './use-zoom-gesture';

interface ZoomableImageProps extends ZoomGestureProps {
  uri: string;
}

/** Fills the screen. */
export function ZoomableImage({ uri, ...gestureProps }: ZoomableImageProps): ReactElement {
  const { t } = useTranslation();
  const viewport = useSafeAreaFrame();
  const { gesture, zoom } = useZoomGesture(useImageSize(uri) ?? viewport, viewport, gestureProps);
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.fill}>
        <Animated.View style={[styles.fill, zoomStyle]}>
          <Image
            accessible
            role="img"
            aria-label={t('attachments.viewer.photo')}
            source={{ uri }}
            resizeMode="contain"
            // Android would decode a local file at the view's size, which blurs under zoom.
            resizeMethod="none"
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
