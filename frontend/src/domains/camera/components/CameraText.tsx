import type { ComponentProps } from 'react';
import { AppText } from '@/components/ui';
import { CAMERA_COLORS } from '../look';

type Props = ComponentProps<typeof AppText> & { color?: string };

/** Its size is capped, as larger text would cover the shelf. */
export function CameraText({ color = CAMERA_COLORS.ink, style, ...text }: Props) {
  return (
    <AppText variant="label" maxFontSizeMultiplier={1.4} {...text} style={[{ color }, style]} />
  );
}
