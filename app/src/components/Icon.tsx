import { memo } from 'react';
import { colors } from '../constants/theme';
import type { IconName } from '../platform/services';
import { useServices } from '../platform/useServices';

export type { IconName };

interface IconProps {
  /** Write it as a string literal: the web build keeps only the glyphs that it finds in the source. */
  name: IconName;
  size?: number;
  color?: string;
}

export const Icon = memo(({ name, size = 24, color = colors.secondary }: IconProps) => {
  const { IconFont } = useServices();
  return <IconFont name={name} size={size} color={color} aria-hidden />;
});
