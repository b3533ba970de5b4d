import type { ReactNode } from 'react';
import { ActionButton, EmptyNote, Page, type GlyphName } from '@/components/ui';
import { permissions } from '@/services/device/permissions';
import type { Sensor } from '@/services/device/permissions.types';
import type { Subject } from '../saving/subject';
import { useSensorAccess } from './useSensorAccess';

const WORDS: Record<Sensor, { icon: GlyphName; why: string; absent: string; remedy: string }> = {
  camera: {
    icon: 'camera-outline',
    why: 'The camera takes the pictures of shelves and products that are analysed.',
    absent: 'No camera is available',
    remedy: 'Use a device with a camera, and close any other app that is using it.',
  },
  location: {
    icon: 'location-outline',
    why: 'Each capture records where it was taken, to show that it was at the store. You are not tracked between captures.',
    absent: 'Location is switched off',
    remedy: "Nothing can be captured without it. Switch it on in the device's settings.",
  },
  microphone: {
    icon: 'mic-outline',
    why: 'The microphone records your voice notes, and only while you see it recording.',
    absent: 'No microphone is available',
    remedy: 'Use a device with a microphone, or write a text note.',
  },
};

interface Props {
  /** The same array on every render. */
  sensors: Sensor[];
  subject: Subject;
  /** A way forward without the sensors. */
  alternative?: ReactNode;
  /** Shown for the moment that it takes to check. */
  checking?: ReactNode;
  children: ReactNode;
}

/** Shows its children once the sensors may be used, and until then why each is needed. */
export function SensorGate({
  sensors,
  subject: { title, subtitle },
  alternative,
  checking,
  children,
}: Props) {
  const [access, askAgain] = useSensorAccess(sensors);
  if (access.status === 'granted') return children;
  if (!('sensor' in access))
    return (
      checking ?? (
        <Page back title={title} subtitle={subtitle}>
          {null}
        </Page>
      )
    );

  const { icon, why, absent, remedy } = WORDS[access.sensor];
  const { openSettings } = permissions;
  const browserHint = " Allow it in this site's settings, beside the address bar.";
  const words =
    access.status === 'unavailable'
      ? { title: absent, hint: remedy }
      : {
          title: `Allow ${access.sensor} access`,
          hint: why + (access.status === 'denied' && !openSettings ? browserHint : ''),
        };

  return (
    <Page back title={title} subtitle={subtitle}>
      <EmptyNote icon={icon} {...words}>
        {access.status !== 'asking' && (
          <>
            {openSettings && <ActionButton label="Open settings" onPress={openSettings} />}
            <ActionButton label="Try again" variant="outline" onPress={askAgain} />
          </>
        )}
        {alternative}
      </EmptyNote>
    </Page>
  );
}
