import { Box, Stack, Tooltip, Typography } from '@mui/material';
import { planogramItemSchema, type PlanogramItem, type SkuRecord } from '@shelf-audit/core';
import { groupBy, keyBy, uniq } from 'es-toolkit';
import { useGetMany } from 'react-admin';
import { useWatch } from 'react-hook-form';
import { ProtectedPicture } from '../../parts/protectedFiles';

/** More facings than this are told by the figure alone. */
const MAX_DRAWN = 12;

function Block({ sku, facings }: { sku: SkuRecord | undefined; facings: number }) {
  return (
    <Tooltip title={sku?.name ?? ''}>
      <Box sx={{ flexShrink: 0 }}>
        <Stack direction="row" sx={{ gap: '2px' }}>
          {Array.from({ length: Math.min(facings, MAX_DRAWN) }, (_, index) => (
            <ProtectedPicture
              key={index}
              url={sku?.pictures[0]?.url}
              alt=""
              sx={{ width: 38, height: 48, borderRadius: 0.5 }}
            />
          ))}
        </Stack>
        <Typography variant="caption" component="p" noWrap sx={{ width: 0, minWidth: '100%' }}>
          <b>{facings}</b> {sku?.name}
        </Typography>
      </Box>
    </Tooltip>
  );
}

/** The bay as the form now describes it, which shows at a glance if it is upside down. */
export function BayPreview() {
  const rows: PlanogramItem[] = useWatch({ name: 'items' }) ?? [];
  const items = rows.filter((row) => planogramItemSchema.safeParse(row).success);
  const { data } = useGetMany<SkuRecord>(
    'skus',
    { ids: uniq(items.map((item) => item.skuId)).sort() },
    { enabled: items.length > 0 },
  );
  const skus = keyBy(data ?? [], (sku) => sku.id);
  if (items.length === 0) return null;
  return (
    <Box
      role="figure"
      aria-label="The bay"
      sx={{
        my: 2,
        px: 2,
        py: 1,
        overflowX: 'auto',
        borderRadius: 1.5,
        bgcolor: 'background.default',
      }}
    >
      {Object.entries(groupBy(items, (item) => item.tier)).map(([tier, placed]) => (
        <Stack
          key={tier}
          direction="row"
          sx={{
            pt: 1,
            gap: 1.5,
            minWidth: 'max-content',
            alignItems: 'center',
            borderBottom: 3,
            borderColor: 'divider',
          }}
        >
          <Typography variant="overline" sx={{ width: 56 }}>
            Tier {tier}
          </Typography>
          {placed.map(({ skuId, expectedFacings }, index) => (
            <Block key={index} sku={skus[skuId]} facings={expectedFacings} />
          ))}
        </Stack>
      ))}
    </Box>
  );
}
