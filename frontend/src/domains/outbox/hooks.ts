import { noop } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { keptFiles } from '@/services/device/keptFiles';
import { isCapture, submissionId, type CaptureItem, type OutboxItem } from './engine/item';
import { useOutboxState } from './runtime';

/** The signed-in user's unsent items, oldest first. */
export const useOutbox = (): OutboxItem[] => useOutboxState((state) => state.items);

export const useOutboxLoaded = (): boolean => useOutboxState((state) => state.loaded);

export const useQueuedCapture = (id: string): CaptureItem | undefined =>
  useOutboxState(({ items }) => items.filter(isCapture).find((item) => item.id === id));

export const useQueuedSubmission = (auditId: string): OutboxItem | undefined =>
  useOutboxState(({ items }) => items.find((item) => item.id === submissionId(auditId)));

export function useLocalFileUri(item: CaptureItem | undefined): string | undefined {
  const id = item?.id;
  const [opened, setOpened] = useState<{ id: string; uri: string }>();
  useEffect(() => {
    if (!id) return;
    // The file goes as soon as it has synced, which may be before it opens.
    const opening = keptFiles.open(id).catch(noop);
    void opening.then((file) => file && setOpened({ id, uri: file.uri }));
    return () => void opening.then((file) => file?.close());
  }, [id]);
  return opened?.id === id ? opened?.uri : undefined;
}
