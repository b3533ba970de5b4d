import { router } from 'expo-router';

interface Retaken {
  id: string;
  visitId: string | null;
  planogramId: string | null;
}

/** Takes this screen's place, so that Back from the new result leads to the visit. */
export const retake = ({ id, visitId, planogramId }: Retaken): void =>
  router.replace({ pathname: '/camera', params: { visitId, planogramId, retakeOf: id } });

export const lookAt = (auditId: string): void => router.push(`/audit/${auditId}?readOnly=1`);
