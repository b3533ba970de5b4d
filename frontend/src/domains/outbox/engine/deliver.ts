import type { CaptureItem, OutboxItem } from './item';
import { Refusal, type Files, type Ports } from './ports';

type Means = Pick<Ports, 'files' | 'transport'> & {
  signal: AbortSignal;
  onProgress: (share: number) => void;
};

/** Finishes a move into safe storage that a kill cut short. Fails if the file cannot be had. */
export async function secureFile(item: CaptureItem, files: Files): Promise<void> {
  if (!(await files.has(item.id))) await files.keep(item.file.sourceUri, item.id);
}

async function deliverCapture(item: CaptureItem, means: Means): Promise<void> {
  const { files, transport, signal, onProgress } = means;
  const known = await transport.announce(item.capture, signal);

  try {
    await secureFile(item, files);
  } catch {
    // The app was closed after it had deleted the file on a good receipt.
    if (known.remoteUrl && known.sha256 === item.capture.sha256) return;
    throw new Refusal("Its file can't be found on this device. Capture it again.");
  }

  if (signal.aborted) throw new Error('The upload was stopped.');
  const receipt = await transport.upload(item, signal, onProgress);
  const matches =
    receipt.id === item.id &&
    receipt.sha256 === item.capture.sha256 &&
    receipt.bytes === item.file.bytes;
  if (!matches) throw new Error('The server received a damaged copy.');
  await files.remove(item.id);
}

/** Resolves when the server has the item for certain. Every step is safe to repeat. */
export function deliver(item: OutboxItem, means: Means): Promise<unknown> {
  const { transport, signal } = means;
  switch (item.type) {
    case 'capture':
      return deliverCapture(item, means);
    case 'submission':
      return transport.submitAudit(item.auditId, signal);
    case 'deletion':
      return transport.deleteAudit(item.auditId, signal);
    case 'completion':
      return transport.completeVisit(item.visitId, signal);
  }
}
