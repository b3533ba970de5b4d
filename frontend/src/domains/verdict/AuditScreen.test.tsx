import { captureFieldsSchema, type Audit } from '@shelf-audit/core';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { uuid } from '@/testing/fixtures';
import { noNetwork, problem } from '@/testing/server';
import { queueSubmission, type CaptureItem } from '../outbox';
import { useOutboxState } from '../outbox/runtime';
import {
  aFailingShelf,
  anUnscoredAudit,
  aScoredAudit,
  NOTHING_ALLOWED,
  shelfOf,
} from './testing/audits';
import { AUDIT_ID, AUDIT_PATH, button, openAudit, press } from './testing/screen';

jest.mock('expo-router', () => jest.requireActual('./testing/router'));
jest.mock('../outbox/actions');
jest.mock('@/services/device/keptFiles', () => ({
  keptFiles: { open: async () => ({ uri: 'file:///kept.jpg', close() {} }) },
}));

beforeEach(() => jest.clearAllMocks());

const queuedPhoto = (changes: Partial<CaptureItem> = {}): CaptureItem => ({
  version: 1,
  type: 'capture',
  id: AUDIT_ID,
  order: 1,
  title: 'Cereal bay',
  subtitle: 'Harbour Street',
  visitId: uuid(10),
  syncState: 'pending',
  progress: 0,
  retryCount: 0,
  nextTryAt: null,
  problem: null,
  announced: false,
  file: { sourceUri: 'file:///taken.jpg', contentType: 'image/jpeg', bytes: 1 },
  capture: captureFieldsSchema.parse({
    id: AUDIT_ID,
    kind: 'photo',
    visitId: uuid(10),
    planogramId: uuid(6),
    qualityFlags: ['low_light'],
    capturedAt: new Date().toISOString(),
  }),
  ...changes,
});

const stateIs = (text: string) =>
  waitFor(() => expect(screen.getByTestId('audit-state')).toHaveTextContent(text));
const hidden = { includeHiddenElements: true };

describe('before the verdict', () => {
  test('a photo taken offline goes from queued through analysing to done by itself', async () => {
    onlineManager.setOnline(false);
    let answer: Audit = anUnscoredAudit({ status: 'analysing' });
    const requests = openAudit({ audit: () => answer, outbox: [queuedPhoto()] });
    await stateIs('Queued (offline)');
    expect(screen.getByText('Low light')).toBeOnTheScreen();
    expect(button('Back to visit')).toBeOnTheScreen();
    expect(requests).toEqual([]);

    act(() => {
      onlineManager.setOnline(true);
      useOutboxState.setState({ items: [] });
    });
    await stateIs('Analysing');
    await waitFor(() => expect(requests.length).toBeGreaterThan(1));
    answer = aFailingShelf();
    await stateIs('Done');
  });

  test('a photo that the server refused gives the reason and stays on the phone', async () => {
    const refusal = { message: 'That file is too large.', refused: true };
    openAudit({ outbox: [queuedPhoto({ syncState: 'error', problem: refusal })] });
    await stateIs('Failed');
    expect(screen.getByText(/too large\. It is still on this phone/)).toBeOnTheScreen();
    expect(button('Retry')).toBeOnTheScreen();
    expect(button('Submit')).toBeNull();
  });

  test('submitting unseen is asked about first', async () => {
    onlineManager.setOnline(false);
    openAudit({ outbox: [queuedPhoto()] });
    await press('Submit');
    expect(queueSubmission).not.toHaveBeenCalled();
    await press('Submit anyway');
    await waitFor(() =>
      expect(queueSubmission).toHaveBeenCalledWith(expect.objectContaining({ auditId: AUDIT_ID })),
    );
  });

  test('a failed analysis gives its reason, and Retry runs it again', async () => {
    const can = { ...NOTHING_ALLOWED, retry: true, retake: true };
    let answer: Audit = anUnscoredAudit({ status: 'failed', failureReason: 'No shelf found', can });
    const retry = () => (answer = anUnscoredAudit({ status: 'queued' }));
    openAudit({ audit: () => answer, handlers: { [`POST ${AUDIT_PATH}/retry`]: retry } });
    await stateIs('Failed');
    expect(screen.getByText('No shelf found')).toBeOnTheScreen();
    expect(button('Retake')).toBeOnTheScreen();
    await press('Retry');
    await stateIs('Analysing');
  });

  test.each([
    ['No access', () => problem(403)],
    ['Not found', () => problem(404)],
    ["Can't reach the server", noNetwork],
  ])('an audit that cannot be read says "%s" and shows no data', async (words, audit) => {
    openAudit({ audit });
    expect(await screen.findByText(words)).toBeOnTheScreen();
    expect(screen.queryByTestId('verdict')).toBeNull();
  });
});

describe('with a verdict', () => {
  test('check 4: A:4 and B:0 against A:4 and B:2 reads 66.7%, FAIL, B missing', async () => {
    openAudit({ audit: aFailingShelf() });
    expect(await screen.findByTestId('verdict')).toHaveTextContent('FAIL');
    for (const name of ['Compliance 66.7%', 'Share of shelf 100.0%', 'Availability 50.0%'])
      expect(button(name)).toBeOnTheScreen();
    expect(button('B: expected 2, found 0, Missing')).toBeOnTheScreen();
    expect(button(/Fix first: Add 2 facings of B on tier 1/)).toBeOnTheScreen();
  });

  test('placement is given with the verdict, which it does not change', async () => {
    openAudit({ audit: aScoredAudit(shelfOf('AB', 'AB'), ['AA', 'BB']) });
    expect(await screen.findByTestId('verdict')).toHaveTextContent('PASS');
    expect(screen.getByText('Placement: 50.0% on the planned tier')).toBeOnTheScreen();
  });

  test('a photo of another bay is questioned, with no restocking advice up top', async () => {
    openAudit({ audit: aScoredAudit(shelfOf('CCDDEE'), ['AAAABB']) });
    expect(await screen.findByText(/Is this the right bay/)).toBeOnTheScreen();
    expect(button(/Fix first/)).toBeNull();
  });

  test('the overlay can be switched off, and a tapped line brings it back', async () => {
    openAudit({ audit: aFailingShelf() });
    fireEvent(await screen.findByTestId('photo-frame'), 'layout', {
      nativeEvent: { layout: { width: 300, height: 200 } },
    });
    expect(screen.getByTestId('detection-boxes', hidden)).toBeOnTheScreen();
    fireEvent.press(screen.getByRole('switch', { name: 'Detection boxes' }));
    expect(screen.queryByTestId('detection-boxes', hidden)).toBeNull();

    await press(/^A: expected/);
    expect(screen.getByTestId('detection-boxes', hidden)).toBeOnTheScreen();
    expect(screen.getByTestId('spotlight')).toHaveTextContent('4 of 4 · A');
  });

  test('Retake and Ask assistant carry the audit along', async () => {
    openAudit({ audit: aFailingShelf() });
    await press('Ask assistant');
    expect(router.push).toHaveBeenCalledWith({
      pathname: '/assistant',
      params: { contextType: 'audit', contextId: AUDIT_ID },
    });
    await press('Retake');
    expect(router.replace).toHaveBeenCalledWith({
      pathname: '/camera',
      params: { visitId: uuid(10), planogramId: uuid(6), retakeOf: AUDIT_ID },
    });
  });

  test('from the history it is read-only, with a way back into unfinished work', async () => {
    openAudit({ audit: aFailingShelf(), readOnly: '1' });
    await press('Continue this audit');
    for (const name of ['Submit', 'Retake', 'Delete audit']) expect(button(name)).toBeNull();
    expect(router.setParams).toHaveBeenCalledWith({ readOnly: undefined });
  });

  test('a rejected audit gives the reason and a retake, from the history too', async () => {
    const can = { ...NOTHING_ALLOWED, retake: true };
    openAudit({
      audit: aFailingShelf({
        status: 'rejected',
        rejectReason: 'Wrong bay',
        reviewerName: 'Test Lead',
        can,
      }),
      readOnly: '1',
    });
    expect(await screen.findByText('Rejected by Test Lead')).toBeOnTheScreen();
    expect(screen.getByText('Wrong bay')).toBeOnTheScreen();
    expect(button('Retake')).toBeOnTheScreen();
  });

  test('a deletion that fails is shown, and the audit stays', async () => {
    openAudit({ audit: aFailingShelf(), handlers: { [`DELETE ${AUDIT_PATH}`]: noNetwork } });
    await press('Delete audit');
    await press('Delete');
    expect(await screen.findByText("The audit wasn't deleted")).toBeOnTheScreen();
    expect(router.back).not.toHaveBeenCalled();
  });
});

describe('a doubtful box', () => {
  const doubtful = shelfOf('AA?');
  const guesses = [
    { skuId: 'C', score: 0.61 },
    { skuId: 'B', score: 0.6 },
  ];
  Object.assign(doubtful.boxes[2], { doubtful: true, guesses });
  const audit = aScoredAudit(doubtful, ['AAB']);
  const corrections = `POST ${AUDIT_PATH}/corrections`;

  test('is put to the rep, whose answer changes the verdict', async () => {
    const requests = openAudit({
      audit,
      handlers: { [corrections]: () => aScoredAudit(shelfOf('AAB'), ['AAB']) },
    });
    expect(await screen.findByText('Is this C?')).toBeOnTheScreen();
    fireEvent.press(screen.getByRole('radio', { name: 'B' }));
    expect(screen.getByText('Is this B?')).toBeOnTheScreen();
    await press('Yes');

    await waitFor(() => expect(screen.getByTestId('verdict')).toHaveTextContent('PASS'));
    expect(JSON.parse(requests.find(({ method }) => method === 'post')!.data)).toEqual({
      edit: { action: 'rename', boxId: 3, skuId: 'B' },
      seenCorrections: 0,
    });
    expect(screen.queryByText(/^Is this/)).toBeNull();
  });

  test('stays open when the answer is not saved', async () => {
    openAudit({ audit, handlers: { [corrections]: () => problem(409, 'Look again.') } });
    await press('Yes');
    expect(await screen.findByText('Look again.')).toBeOnTheScreen();
    expect(screen.getByText('Is this C?')).toBeOnTheScreen();
  });

  test('is not asked about in a read-only audit', async () => {
    openAudit({ audit, readOnly: '1' });
    await screen.findByTestId('verdict');
    expect(screen.queryByText(/^Is this/)).toBeNull();
  });
});
