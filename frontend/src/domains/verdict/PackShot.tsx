import type { Sku } from '@shelf-audit/core';
import { ProtectedImage } from '@/components/ui';
import { radius } from '@/theme';

interface Props {
  sku: Sku | undefined;
  width?: number;
  height?: number;
}

export function PackShot({ sku, width = 40, height = width }: Props) {
  return (
    <ProtectedImage
      path={sku?.refImageUrl ?? null}
      style={{ width, height, borderRadius: radius.control }}
    />
  );
}
