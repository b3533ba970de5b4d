import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { impactAsync } from 'expo-haptics';
import * as Location from 'expo-location';
import { router } from 'expo-router';
import { Accelerometer, DeviceMotion } from 'expo-sensors';
import { AppState, Linking } from 'react-native';
import { VeilContext } from '@/components/ui';
import { queueCapture } from '@/domains/outbox';
import { aVisit } from '@/testing/fixtures';
import { renderSignedIn } from '@/testing/render';
import { standInServer } from '@/testing/server';
import { CameraScreen } from './CameraScreen';

// What only a phone has: lenses, the light, haptics and the system's settings.

const visit = aVisit();
const mockStopGps = jest.fn();
const mockVisitId = visit.id;
const mockNative = {
  getAvailableLensesAsync: jest.fn(),
  takePictureAsync: jest.fn(async () => ({})),
};

jest.mock('expo-router', () => ({
  router: { replace: jest.fn() },
  useLocalSearchParams: () => ({ visitId: mockVisitId }),
  useNavigation: jest.fn(),
}));
jest.mock('expo-router/react-navigation', () => ({ usePreventRemove: jest.fn() }));
jest.mock('expo-camera', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  return {
    Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
    CameraView({ ref, ...props }: { ref: unknown }) {
      useImperativeHandle(ref, () => mockNative);
      return createElement('CameraView', { testID: 'camera', ...props });
    },
  };
});
jest.mock('expo-audio', () => ({}));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'new-id' }));
jest.mock('expo-haptics', () => ({
  impactAsync: jest.fn(async () => {}),
  ImpactFeedbackStyle: {},
}));
jest.mock('expo-sensors', () => {
  const sensor = () => ({ setUpdateInterval() {}, addListener: jest.fn(() => ({ remove() {} })) });
  return {
    Accelerometer: sensor(),
    DeviceMotion: { ...sensor(), Gravity: 9.81, isAvailableAsync: jest.fn() },
  };
});
jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: async () => ({ granted: true }),
  hasServicesEnabledAsync: jest.fn(),
  async watchPositionAsync(_: object, report: (fix: object) => void) {
    report({
      coords: { latitude: 0, longitude: 0, accuracy: 3 },
      timestamp: Date.now() - 3_600_000,
    });
    report({
      coords: { latitude: 1, longitude: 2, accuracy: 9 },
      mocked: true,
      timestamp: Date.now(),
    });
    return { remove: mockStopGps };
  },
}));
jest.mock('@/services/device/still', () => ({
  stillOf: (_: object, zoom: number) => ({
    zoom,
    longEdgePx: 4032,
    shrink: () => Promise.reject(new Error('Not measured here.')),
    save: async () => 'cache/photo.jpg',
    release() {},
  }),
}));
jest.mock('@/domains/outbox', () => ({ queueCapture: jest.fn() }));

async function press(name: string, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

function allowCamera(granted: boolean) {
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue({ granted } as never);
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue({ granted } as never);
}

const under = (cover: string | null) => (
  <VeilContext value={cover}>
    <CameraScreen />
  </VeilContext>
);

async function openCamera() {
  renderSignedIn(under(null));
  const camera = await screen.findByTestId('camera');
  await act(() => camera.props.onCameraReady());
}

beforeEach(() => {
  jest.clearAllMocks();
  allowCamera(true);
  jest.mocked(DeviceMotion.isAvailableAsync).mockResolvedValue(true);
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(true);
  mockNative.getAvailableLensesAsync.mockRejectedValue(new TypeError('Android lists no lenses.'));
  standInServer({ [`GET /visits/${visit.id}`]: () => visit });
});

it('offers 0.5x on a phone with an ultra-wide lens, and records it with the fresh fix', async () => {
  const ultraWide = 'Rückseitige Ultra-Weitwinkelkamera';
  mockNative.getAvailableLensesAsync.mockResolvedValue(['Rückkamera', ultraWide]);
  await openCamera();
  await press('0.5x', 'radio');
  expect(screen.getByTestId('camera').props.selectedLens).toBe(ultraWide);

  await press('Take photo');
  await waitFor(() => expect(router.replace).toHaveBeenCalledWith('/audit/new-id'));
  expect(jest.mocked(queueCapture).mock.lastCall![0].capture).toMatchObject({
    zoom: 0.5,
    lat: 1,
    accuracyM: 9,
    mockedLocation: true,
    pitchDeg: null,
    planogramId: visit.planograms[0].id,
  });
});

it('hides 0.5x where there is no such lens, and has a light', async () => {
  await openCamera();
  expect(screen.getAllByRole('radio')).toHaveLength(2);
  await press('Switch the light on');
  expect(screen.getByTestId('camera').props.enableTorch).toBe(true);
});

it('taps once on turning level, however the hand wavers at the limit', async () => {
  await openCamera();
  const report = jest.mocked(DeviceMotion.addListener).mock.lastCall![0];
  const hold = (degrees: number) =>
    act(() => {
      const gravity = { x: 0, y: -9.81, z: 9.81 * Math.tan((degrees * Math.PI) / 180) };
      for (let i = 0; i < 20; i++) report({ accelerationIncludingGravity: gravity } as never);
    });

  hold(10);
  expect(impactAsync).not.toHaveBeenCalled();
  [2, 4, 2, 4, 2].forEach(hold);
  expect(impactAsync).toHaveBeenCalledTimes(1);
  [10, 0].forEach(hold);
  expect(impactAsync).toHaveBeenCalledTimes(2);
});

it('reads the tilt from the accelerometer on a phone with no gyroscope', async () => {
  jest.mocked(DeviceMotion.isAvailableAsync).mockResolvedValue(false);
  await openCamera();
  const report = jest.mocked(Accelerometer.addListener).mock.lastCall![0];
  const lookingUp = (10 * Math.PI) / 180;
  act(() => report({ x: 0, y: Math.cos(lookingUp), z: -Math.sin(lookingUp), timestamp: 0 }));
  expect(screen.getByText(/Tilted 10°\s+Aim lower/)).toBeOnTheScreen();
});

it('holds the photo when the disk is full, and saves the same one on a second try', async () => {
  jest.mocked(queueCapture).mockRejectedValueOnce(new Error('No space left on device.'));
  await openCamera();
  await press('Take photo');
  await screen.findByText(/No space left on device/);
  expect(router.replace).not.toHaveBeenCalled();

  await press('Try again');
  await waitFor(() => expect(router.replace).toHaveBeenCalled());
  const [first, second] = jest.mocked(queueCapture).mock.calls;
  expect(second).toEqual(first);
});

it('explains a denied permission, links to the settings, and opens on return', async () => {
  allowCamera(false);
  renderSignedIn(<CameraScreen />);
  await press('Open settings');
  expect(screen.getByText('Allow camera access')).toBeTruthy();
  expect(Linking.openSettings).toHaveBeenCalled();

  allowCamera(true);
  await act(async () =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active')),
  );
  await screen.findByTestId('camera');
  expect(Camera.requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);
});

it('blocks capture while location is switched off', async () => {
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(false);
  renderSignedIn(<CameraScreen />);
  await screen.findByText('Location is switched off');
  expect(screen.queryByTestId('camera')).toBeNull();
});

it('closes the camera and stops the GPS under the lock', async () => {
  await openCamera();
  await act(async () => screen.rerender(under('the lock')));
  expect(screen.queryByTestId('camera')).toBeNull();
  expect(mockStopGps).toHaveBeenCalledTimes(1);

  await act(async () => screen.rerender(under(null)));
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  await act(() => screen.getByTestId('camera').props.onCameraReady());
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

it('says when the camera fails to start, and starts it again', async () => {
  await openCamera();
  act(() => screen.getByTestId('camera').props.onMountError());
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  await press('Try again');
  expect(screen.getByTestId('camera')).toBeTruthy();
});
