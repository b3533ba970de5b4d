import {
  countOf,
  explainShelf,
  formatPct,
  isCounted,
  measureShare,
  scoreShelf,
  shareOfShelfPct,
  skuName,
  type Insights,
  type Plan,
  type Score,
  type Share,
  type Shelf,
  type SkuIndex,
  type Slice,
} from '@shelf-audit/core';
import Table from 'cli-table3';
import { groupBy, sumBy, uniq } from 'es-toolkit';

export interface Report {
  photo: string;
  shelf: Shelf;
  skus: SkuIndex;
  share: Share;
  sosPct: number;
  audit?: Score & Insights & Pick<Plan, 'passThreshold'>;
}

export function buildReport(photo: string, shelf: Shelf, skus: SkuIndex, plan?: Plan): Report {
  const audit = plan && {
    ...scoreShelf(shelf.boxes, plan, skus),
    ...explainShelf(shelf, plan, skus),
    passThreshold: plan.passThreshold,
  };
  const share = audit?.share ?? measureShare(shelf.boxes.filter(isCounted), skus);
  return { photo, shelf, skus, share, sosPct: shareOfShelfPct(shelf.boxes, skus), audit };
}

/** On the command line a SKU's id is its code, so `skuId` is printed as `sku`. */
export function toJsonLine({ photo, shelf, share, sosPct, audit }: Report): string {
  return JSON.stringify({ photo, ...shelf, sosPct, share, ...audit }, (_key, value) => {
    if (value?.skuId === undefined) return value;
    const { skuId, ...rest } = value;
    return { sku: skuId, ...rest };
  });
}

const table = (head: string[], rows: (string | number)[][]) => {
  const grid = new Table({ head, style: { head: [], border: [], compact: true } });
  grid.push(...rows);
  return grid.toString();
};

const list = (title: string, items: string[]) =>
  items.length > 0 ? [[title, ...items.map((item) => `  - ${item}`)].join('\n')] : [];

const BAR_CELLS = 20;
const BAR_FILL: Record<Slice['kind'], string> = { own: '█', rival: '▒', unknown: '·' };
const bar = (slices: Slice[]) =>
  slices
    .map((slice) => BAR_FILL[slice.kind].repeat(Math.ceil((slice.facingsPct * BAR_CELLS) / 100)))
    .join('');

function shareTables({ byBrand, byTier }: Share): string[] {
  const ownPct = (slices: Slice[]) => slices.find(({ kind }) => kind === 'own')?.facingsPct ?? 0;
  return [
    table(
      ['Brand', 'Facings', 'Share', 'By width', '█ own  ▒ other  · unknown'],
      byBrand.map((slice) => [
        slice.label,
        slice.facings,
        formatPct(slice.facingsPct),
        formatPct(slice.widthPct),
        bar([slice]),
      ]),
    ),
    table(
      ['Tier', 'Facings', 'Own share', ''],
      byTier.map(({ tier, slices }) => [
        tier,
        sumBy(slices, (slice) => slice.facings),
        formatPct(ownPct(slices)),
        bar(slices),
      ]),
    ),
  ];
}

function foundSections({ shelf, skus }: Report): string[] {
  const groups = Object.values(groupBy(shelf.boxes.filter(isCounted), (box) => box.skuId ?? ''));
  return [
    table(
      ['SKU', 'Facings', 'Tiers'],
      groups.map((boxes) => [
        skuName(skus, boxes[0].skuId),
        boxes.length,
        uniq(boxes.map((box) => box.tier)).join(', '),
      ]),
    ),
    ...list(
      'Empty positions',
      shelf.gaps.map((gap) => `Tier ${gap.tier}: room for about ${countOf(gap.facings, 'facing')}`),
    ),
    ...list('Unreadable parts', uniq(shelf.unreadable.map((region) => region.cause))),
  ];
}

function auditSections(audit: NonNullable<Report['audit']>, skus: SkuIndex): string[] {
  const tierRows = audit.tiers.flatMap(({ tier, entries, emptyFacings }) => [
    ...entries.map((entry) => [tier, skuName(skus, entry.skuId), entry.planned, entry.found]),
    ...(emptyFacings > 0 ? [[tier, 'Empty', '', emptyFacings]] : []),
  ]);
  return [
    [
      audit.verdict.toUpperCase(),
      `compliance ${formatPct(audit.compliancePct, audit.passThreshold)}`,
      `availability ${formatPct(audit.osaPct)}`,
      `placement ${formatPct(audit.placementPct)}`,
    ].join('   '),
    ...list(
      'Note',
      audit.notices.map((notice) => notice.text),
    ),
    ...list('Why it failed', audit.failReasons),
    ...list(
      'What to fix',
      audit.fixes.map((fix) => `${fix.text}. ${fix.detail}`),
    ),
    ...list(
      'Worth a look',
      audit.questions
        .filter((question) => question.decisive)
        .map(
          ({ boxId, guesses }) =>
            `Is box ${boxId} ${guesses.map(({ skuId }) => skuName(skus, skuId)).join(' or ')}?`,
        ),
    ),
    table(
      ['SKU', 'Expected', 'Found', 'Status'],
      audit.lines.map((line) => [
        skuName(skus, line.skuId),
        line.expected,
        line.found,
        line.status,
      ]),
    ),
    table(['Tier', 'SKU', 'Planned', 'Found'], tierRows),
  ];
}

export function toText(report: Report): string {
  const { photo, shelf, share, sosPct, audit, skus } = report;
  return [
    `${photo}: ${countOf(shelf.boxes.filter(isCounted).length, 'facing')} on ${countOf(shelf.tierCount, 'tier')}`,
    ...(audit ? auditSections(audit, skus) : foundSections(report)),
    `Share of shelf ${formatPct(sosPct)} by facings, ${formatPct(share.widthPct)} by width`,
    ...shareTables(share),
  ]
    .map((section) => `${section}\n`)
    .join('\n');
}
