import { expect, test } from '@playwright/test';
import type { Audit } from '@shelf-audit/core';
import { arrangeAudit, arrangeVisit, sampleShelf, signIn } from './support';

test.use({ hasTouch: true, isMobile: true, serviceWorkers: 'block' });

const [COLUMNS, ROWS] = [25, 20];
/** With BENCH set, the gestures run for longer and their cost is printed. */
const FRAMES = process.env.BENCH ? 100 : 10;

type Fingers = (progress: number) => [x: number, y: number][];

const crowded = (audit: Audit): Audit => ({
  ...audit,
  boxes: Array.from({ length: COLUMNS * ROWS }, (_, index) => ({
    ...audit.boxes[index % audit.boxes.length],
    id: index + 1,
    x: (index % COLUMNS) / COLUMNS,
    y: Math.floor(index / COLUMNS) / ROWS,
    w: 0.9 / COLUMNS,
    h: 0.9 / ROWS,
  })),
});

test('500 boxes follow a pinch and a drag as a few shapes', async ({ page, context }) => {
  const work = await arrangeVisit();
  const audit = await arrangeAudit(work, await sampleShelf(work, /fully stocked/i));
  await page.route(`**/audits/${audit.id}`, (route) => route.fulfill({ json: crowded(audit) }));
  await signIn(page, work.email);
  await page.goto(`/app/audit/${audit.id}`);
  await page.getByRole('button', { name: 'Open the photo full screen' }).click();
  const boxes = page.getByTestId('viewer-boxes');
  const photo = page.getByTestId('zoomable-photo').getByAltText('Shelf photo').first();
  await expect(boxes).toBeVisible();
  expect(await boxes.locator('svg *').count()).toBeLessThan(30);

  const devtools = await context.newCDPSession(page);
  await devtools.send('Performance.enable', { timeDomain: 'threadTicks' });
  const busyMs = async () => {
    const { metrics } = await devtools.send('Performance.getMetrics');
    return 1000 * metrics.find(({ name }) => name === 'TaskDuration')!.value;
  };
  async function gesture(name: string, fingers: Fingers) {
    const costs: number[] = [];
    for (let frame = 0; frame <= FRAMES; frame++) {
      const before = await busyMs();
      await devtools.send('Input.dispatchTouchEvent', {
        type: frame === 0 ? 'touchStart' : 'touchMove',
        touchPoints: fingers(frame / FRAMES).map(([x, y], id) => ({ x, y, id })),
      });
      await page.evaluate('new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn)))');
      costs.push((await busyMs()) - before);
    }
    await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    const at = (share: number) =>
      costs.sort((a, b) => a - b)[Math.round(share * FRAMES)].toFixed(1);
    if (process.env.BENCH) console.log(`${name}: median ${at(0.5)} ms a frame, p95 ${at(0.95)} ms`);
  }

  const whole = (await photo.boundingBox())!;
  await gesture('pinch', (t) => [
    [175 - 150 * t, 380],
    [215 + 150 * t, 380],
  ]);
  const zoomed = (await photo.boundingBox())!;
  expect(zoomed.width).toBeGreaterThan(2 * whole.width);
  await gesture('drag', (t) => [[350 - 200 * t, 600 - 200 * t]]);
  expect((await photo.boundingBox())!.x).toBeLessThan(zoomed.x - 100);

  const drawn = (await boxes.boundingBox())!;
  expect(drawn.x).toBeLessThanOrEqual(0);
  expect(drawn.x + drawn.width).toBeGreaterThanOrEqual(page.viewportSize()!.width);
});
