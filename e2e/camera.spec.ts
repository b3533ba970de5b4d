import { createHash } from 'node:crypto';
import { expect, test, type Page } from '@playwright/test';
import type { Audit, AuditPage, NewCapture } from '@shelf-audit/core';
import sharp from 'sharp';
import {
  arrangeVisit,
  button,
  openVisit,
  pointCameraAt,
  sampleShelf,
  signIn,
  standAt,
  type Fieldwork,
} from './support';

let fieldwork: Fieldwork;
let fullSize: Buffer;
/** Smaller, as the fake camera decodes its picture thirty times a second. */
let shelf: Buffer;

test.beforeEach(async ({ page }) => {
  fieldwork = await arrangeVisit();
  fullSize = await sampleShelf(fieldwork, /fully stocked/i);
  shelf = await sharp(fullSize).resize(1000).toBuffer();
  await standAt(page, fieldwork.visit.store);
});

const warning = (page: Page, text: string) => page.getByRole('alert').filter({ hasText: text });

async function openCamera(page: Page, scene: Buffer = shelf) {
  await pointCameraAt(scene);
  await signIn(page, fieldwork.email);
  await openVisit(page, fieldwork.visit.store.name);
  await button(page, 'Start capture').click();
}

/** Plays the motion sensor of a phone held at these angles. */
const holdPhone = (page: Page, pitchDeg: number, turnDeg = 0) =>
  page.evaluate(
    ([pitch, turn]) => {
      const player = window as { motionTimer?: number };
      const accelerationIncludingGravity = {
        x: -9.81 * Math.cos(pitch) * Math.sin(turn),
        y: 9.81 * Math.cos(pitch) * Math.cos(turn),
        z: -9.81 * Math.sin(pitch),
      };
      clearInterval(player.motionTimer);
      player.motionTimer = window.setInterval(
        () =>
          dispatchEvent(new DeviceMotionEvent('devicemotion', { accelerationIncludingGravity })),
        50,
      );
    },
    [pitchDeg, turnDeg].map((degrees) => (degrees * Math.PI) / 180),
  );

/** What the app tells the server about the capture that `act` makes. */
async function captureMadeBy(page: Page, act: () => Promise<void>): Promise<NewCapture> {
  const [request] = await Promise.all([page.waitForRequest('**/captures'), act()]);
  const capture = request.postDataJSON() as NewCapture;
  await expect(page).toHaveURL(new RegExp(`/audit/${capture.id}`));
  return capture;
}

const shoot = (page: Page) => captureMadeBy(page, () => button(page, 'Take photo').click());
const auditCount = async () => (await fieldwork.api.call<AuditPage>('GET /audits')).items.length;

test('check 2: with the phone tilted 10°, the shutter warns and needs a confirmation', async ({
  page,
}) => {
  await openCamera(page);
  await holdPhone(page, 10);
  await expect(page.getByText(/Tilted 10°\s+Aim lower/)).toBeVisible();

  await button(page, 'Take photo').click();
  await expect(page.getByRole('alertdialog', { name: 'The phone is tilted' })).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'Take photo').click();
  expect(await auditCount()).toBe(0);

  const capture = await captureMadeBy(page, () => button(page, 'Take anyway').click());
  expect(capture).toMatchObject({ pitchDeg: 10, rollDeg: 0 });
  expect(capture.qualityFlags).toContain('tilt');
  expect(await auditCount()).toBe(1);
});

test('a level phone, in landscape too, captures at one press with its place and time', async ({
  page,
}) => {
  await openCamera(page, fullSize);
  await holdPhone(page, 2, 91);
  await expect(warning(page, 'Level')).toBeVisible();

  const before = Date.now();
  const capture = await shoot(page);
  const { lat, lng } = fieldwork.visit.store;
  expect(capture).toMatchObject({
    lat,
    lng,
    accuracyM: 5,
    pitchDeg: 2,
    rollDeg: 1,
    zoom: 1,
    live: true,
    qualityFlags: [],
  });
  expect(Date.parse(capture.capturedAt)).toBeGreaterThanOrEqual(before);
  await expect(page.getByTestId('verdict')).toHaveText('PASS');
});

test('check 3: in a dark room the preview shows the low-light warning', async ({ page }) => {
  await openCamera(page, await sharp(shelf).linear(0.15, 0).jpeg().toBuffer());
  await expect(warning(page, 'Low light')).toContainText('Add light');
  await expect(warning(page, 'Blur')).toHaveCount(0);
  expect((await shoot(page)).qualityFlags).toEqual(['low_light', 'low_resolution']);
});

test('glare and blur are warned of and saved', async ({ page }) => {
  const reflection = {
    create: { width: 400, height: 400, channels: 3, background: 'white' },
  } as const;
  const glaring = await sharp(shelf)
    .composite([{ input: reflection }])
    .toBuffer();
  await openCamera(page, await sharp(glaring).blur(8).jpeg().toBuffer());
  await expect(warning(page, 'Glare')).toContainText('Step aside');
  await expect(warning(page, 'Blur')).toContainText('Hold still');
  expect((await shoot(page)).qualityFlags).toEqual(['glare', 'blur', 'low_resolution']);
});

test('2x saves the middle half of the view, and 0.5x is hidden with no ultra-wide lens', async ({
  page,
}) => {
  await openCamera(page);
  await page.getByRole('radio', { name: '2x' }).click();
  await expect(page.getByRole('radio')).toHaveText(['1x', '2x']);
  const capture = await shoot(page);
  expect(capture.zoom).toBe(2);

  await expect(page.getByTestId('verdict')).toBeVisible();
  const { photo } = await fieldwork.api.call<Audit>(`GET /audits/${capture.id}`);
  const { width, height } = await sharp(shelf).metadata();
  const middle = { left: width >> 2, top: height >> 2, width: width >> 1, height: height >> 1 };
  const [saved, expected] = await Promise.all(
    [sharp(await fieldwork.api.download(photo!.originalUrl)), sharp(shelf).extract(middle)].map(
      (picture) => picture.resize(16, 16, { fit: 'fill' }).greyscale().raw().toBuffer(),
    ),
  );
  expect(Math.max(...saved.map((value, i) => Math.abs(value - expected[i])))).toBeLessThan(25);
});

test('a double tap on the shutter makes one audit', async ({ page }) => {
  await openCamera(page);
  await expect(button(page, 'Take photo')).toBeEnabled();
  await button(page, 'Take photo').evaluate((shutter: HTMLElement) => [
    shutter.click(),
    shutter.click(),
  ]);
  await expect(page.getByTestId('verdict')).toBeVisible();
  expect(await auditCount()).toBe(1);
});

test('a poor GPS fix is waited on, and the best one is recorded', async ({ page, context }) => {
  const { lat: latitude, lng: longitude } = fieldwork.visit.store;
  await context.setGeolocation({ latitude, longitude, accuracy: 400 });
  await openCamera(page);
  await expect(page.getByText('Weak GPS')).toBeVisible();
  const capture = await captureMadeBy(page, async () => {
    await button(page, 'Take photo').click();
    await expect(page.getByText('Finding your position')).toBeVisible();
    await context.setGeolocation({ latitude, longitude, accuracy: 150 });
  });
  expect(capture.accuracyM).toBe(150);
});

test('with no fix at all the photo is held until there is one', async ({ page, context }) => {
  await context.setGeolocation(null);
  await openCamera(page);
  await button(page, 'Take photo').click();
  await expect(warning(page, 'No GPS position yet')).toBeVisible();
  await button(page, 'Close camera').click();
  await button(page, 'Stay').click();

  await standAt(page, fieldwork.visit.store);
  const capture = await captureMadeBy(page, () => button(page, 'Try again').click());
  expect(capture.accuracyM).toBe(5);
});

test.describe('without the location permission', () => {
  test.use({ permissions: ['camera'] });

  test('the camera explains and stays shut until it is given', async ({ page, context }) => {
    await openCamera(page);
    await expect(page.getByText('Each capture records where it was taken')).toBeVisible();
    await expect(button(page, 'Try again')).toBeVisible();
    await expect(button(page, 'Take photo')).toHaveCount(0);

    await context.grantPermissions(['geolocation']);
    await button(page, 'Try again').click();
    await expect(button(page, 'Take photo')).toBeEnabled();
  });
});

test.describe('with no permission at all', () => {
  test.use({ permissions: [] });

  test('a newcomer gets a verdict from a sample shelf, marked as not live', async ({ page }) => {
    await openCamera(page);
    await button(page, 'Choose a picture').click();
    const capture = await captureMadeBy(page, () =>
      button(page, 'Sample shelf: Out of stock').click(),
    );
    expect(capture).toMatchObject({ live: false, lat: null });
    await expect(page.getByTestId('verdict')).toHaveText('FAIL');
  });

  test("a photo of the user's own is sent byte for byte, after an empty file is refused", async ({
    page,
  }) => {
    const choose = async (buffer: Buffer) => {
      const chooser = page.waitForEvent('filechooser');
      await button(page, 'Photo from this device').click();
      await (await chooser).setFiles({ name: 'shelf.webp', mimeType: 'image/webp', buffer });
    };
    await openCamera(page);
    await button(page, 'Choose a picture').click();
    await choose(Buffer.alloc(0));
    await expect(warning(page, 'The file is empty.')).toBeVisible();

    const own = await sharp(fullSize).resize(1500).webp().toBuffer();
    expect(await captureMadeBy(page, () => choose(own))).toMatchObject({
      live: false,
      qualityFlags: ['low_resolution'],
      sha256: createHash('sha256').update(own).digest('hex'),
    });
    await expect(page.getByTestId('verdict')).toHaveText('PASS');
  });
});
