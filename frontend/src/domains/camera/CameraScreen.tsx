import type { Visit } from '@shelf-audit/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { ActionButton, EmptyNote, Page, QueryView } from '@/components/ui';
import { useVisit } from '@/domains/itinerary';
import { useUser } from '@/services/account';
import { CameraGate } from './access/CameraGate';
import { PhotoCamera } from './PhotoCamera';
import { PictureSheet } from './PictureSheet';
import type { Subject } from './saving/subject';

type Params = { visitId: string; planogramId?: string; retakeOf?: string };

function subjectOf(visit: Visit, { planogramId, retakeOf }: Params) {
  const planogram = visit.planograms.find(({ id }) => !planogramId || id === planogramId);
  if (!planogram) return undefined;
  return {
    title: planogram.name,
    subtitle: retakeOf ? `Retake · ${visit.store.name}` : visit.store.name,
    purpose: { visitId: visit.id, planogramId: planogram.id, retakeOf: retakeOf || null },
  } satisfies Subject;
}

export function CameraScreen() {
  const params = useLocalSearchParams<Params>();
  const visit = useVisit(params.visitId);
  const { demo } = useUser();
  const [choosing, setChoosing] = useState(false);
  const subject = visit.data && subjectOf(visit.data, params);

  if (!subject)
    return (
      <Page back title="Camera">
        <QueryView query={visit}>
          {() => (
            <EmptyNote
              icon="grid-outline"
              title="Nothing to photograph"
              hint="This visit has no such shelf audit. Go back and choose one of its tasks."
            />
          )}
        </QueryView>
      </Page>
    );

  // A picture from files has no position, so it would get round the off-site rule.
  const choose = demo ? () => setChoosing(true) : undefined;
  function showAudit(id: string) {
    setChoosing(false);
    router.replace(`/audit/${id}`);
  }

  return (
    <>
      <CameraGate
        subject={subject}
        alternative={
          choose && (
            <ActionButton
              label="Choose a picture"
              icon="images-outline"
              variant="ghost"
              onPress={choose}
            />
          )
        }
      >
        <PhotoCamera of="shelf" subject={subject} onSaved={showAudit} onChoosePicture={choose} />
      </CameraGate>
      {choosing && (
        <PictureSheet
          subject={subject}
          planogramId={subject.purpose.planogramId}
          onSaved={showAudit}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
