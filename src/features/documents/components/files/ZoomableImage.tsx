import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { IDENTITY_TRANSFORM, panImage, zoomImage } from '../../imageTransform';

const DOUBLE_TAP_SCALE = 3;

export function ZoomableImage({ uri, onError }: { uri: string; onError: () => void }): ReactNode {
  const { t } = useTranslation('documents');
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [imageAspectRatio, setImageAspectRatio] = useState(1);
  const transform = useSharedValue(IDENTITY_TRANSFORM);
  const viewport = { width: size.width, height: size.height, imageAspectRatio };

  useEffect(() => {
    Image.getSize(uri, (width, height) => setImageAspectRatio(width / height), onError);
  }, [uri, onError]);

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    transform.set(zoomImage(transform.get(), scaleChange, { x: focalX, y: focalY }, viewport));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      transform.set(panImage(transform.get(), { x: changeX, y: changeY }, viewport));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const zoomedTransform = zoomImage(IDENTITY_TRANSFORM, DOUBLE_TAP_SCALE, { x, y }, viewport);
      transform.set(withTiming(transform.get().scale > 1 ? IDENTITY_TRANSFORM : zoomedTransform));
    });
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
      <View style={styles.viewport} onLayout={(event) => setSize(event.nativeEvent.layout)}>
        <Animated.View style={[styles.image, animatedStyle]}>
          <Image
            accessible
            aria-label={t('viewer.image')}
            source={{ uri }}
            resizeMode="contain"
            // By default Android decodes a local file at the size of the view, which blurs zoomed text.
            resizeMethod="none"
            onError={onError}
            style={styles.image}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' }, image: { flex: 1 } });
