import type { CaptureKind } from '@shelf-audit/core';
import { useLocalSearchParams } from 'expo-router';
import { goBack, notify } from '@/components/ui';
import { CameraGate, PhotoCamera, SensorGate, VideoCamera, type Subject } from '@/domains/camera';
import { KINDS } from '@/domains/outbox';
import type { Sensor } from '@/services/device/permissions.types';
import { useWorklist } from './queries';
import { TextNote } from './TextNote';
import { VoiceNote } from './VoiceNote';
import { WorklistUnavailable } from './WorklistUnavailable';

type Params = { worklistId: string; skuId: string; kind: CaptureKind; visitId?: string };

const VOICE_SENSORS: Sensor[] = ['microphone', 'location'];
const TEXT_SENSORS: Sensor[] = ['location'];

/** One capture of one SKU, in the mode chosen on the worklist. */
export function CollectScreen() {
  const { worklistId, skuId, kind, visitId } = useLocalSearchParams<Params>();
  const query = useWorklist(worklistId);
  const target = query.data?.items.find((each) => each.skuId === skuId);
  if (!query.data || !target) return <WorklistUnavailable query={query} />;

  const subject: Subject = {
    title: target.sku.name,
    subtitle: query.data.name,
    purpose: { worklistId, skuId, visitId: visitId || null },
  };
  const mode = {
    subject,
    onSaved() {
      notify.success(`${KINDS[kind].name} saved`);
      goBack();
    },
  };

  switch (kind) {
    case 'photo':
    case 'video':
      return (
        <CameraGate subject={subject}>
          {kind === 'photo' ? <PhotoCamera of="product" {...mode} /> : <VideoCamera {...mode} />}
        </CameraGate>
      );
    case 'voice':
      return (
        <SensorGate sensors={VOICE_SENSORS} subject={subject}>
          <VoiceNote {...mode} />
        </SensorGate>
      );
    case 'text':
      return (
        <SensorGate sensors={TEXT_SENSORS} subject={subject}>
          <TextNote {...mode} />
        </SensorGate>
      );
  }
}
