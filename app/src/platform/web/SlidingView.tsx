import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import type { SlidingViewProps } from '../services';

/** Uses the Web Animations API, because `Animated` in a browser renders each frame through React. */
export function SlidingView({
  axis,
  offset,
  initialOffset = offset,
  durationMs,
  style,
  ...viewProps
}: SlidingViewProps) {
  const elementRef = useRef<View & HTMLElement>(null);
  const transform = `translate${axis}(${offset}px)`;
  const previousTransform = useRef(`translate${axis}(${initialOffset}px)`);

  useLayoutEffect(() => {
    if (previousTransform.current !== transform) {
      const keyframes = { transform: [previousTransform.current, transform] };
      elementRef.current?.animate(keyframes, { duration: durationMs, easing: 'ease-in-out' });
      previousTransform.current = transform;
    }
  }, [transform, durationMs]);

  return <View ref={elementRef} style={[style, { transform }]} {...viewProps} />;
}
