import { useEffect } from 'react';
import { Animated, useAnimatedValue } from 'react-native';
import type { SlidingViewProps } from '../services';

export function SlidingView({
  axis,
  offset,
  initialOffset = offset,
  durationMs,
  style,
  ...viewProps
}: SlidingViewProps) {
  const translation = useAnimatedValue(initialOffset);

  useEffect(() => {
    Animated.timing(translation, { toValue: offset, duration: durationMs, useNativeDriver: true }).start();
  }, [translation, offset, durationMs]);

  const transform = [axis === 'X' ? { translateX: translation } : { translateY: translation }];
  return <Animated.View style={[style, { transform }]} {...viewProps} />;
}
