import { endpoints } from '@shelf-audit/core';
import { debounce } from 'es-toolkit';
import { currentAccount } from '@/services/account';
import { api, toFailure, unreachable } from '@/services/api';
import { signedOut } from '@/services/api/failure';
import { keptFiles } from '@/services/device/keptFiles';
import { sendFile } from '@/services/device/sendFile';
import { Refusal, type Owner, type Transport } from './engine/ports';

/** A slow upload may take as long as it needs. One that stands still for this long is given up. */
const STALL_MS = 90_000;

function isPermanent(error: unknown): boolean {
  const { kind, problem } = toFailure(error);
  // A mismatch means that the file was damaged on the way.
  return (
    ['refused', 'forbidden', 'missing'].includes(kind) && problem?.code !== 'checksum_mismatch'
  );
}

const upload: Transport['upload'] = async (item, signal, onProgress) => {
  const { method, url, response } = endpoints.uploadCaptureFile;
  const file = await keptFiles.open(item.id);
  const sending = new AbortController();
  const abort = () => sending.abort();
  const abortIfStalled = debounce(abort, STALL_MS);
  signal.addEventListener('abort', abort);
  if (signal.aborted) abort();
  abortIfStalled();
  try {
    const reply = await sendFile(file.uri, {
      method,
      url: url.replace(':id', item.id),
      signal: sending.signal,
      onProgress(share) {
        abortIfStalled();
        onProgress(share);
      },
    });
    const receipt = response.safeParse(reply);
    if (!receipt.success) throw unreachable();
    return receipt.data;
  } finally {
    abortIfStalled.cancel();
    file.close();
  }
};

/** Sends only while the items' owner is the one signed in. */
export function transportFor(owner: Owner): Transport {
  async function asOwner<Reply>(send: () => Promise<Reply>): Promise<Reply> {
    const account = currentAccount();
    if (account?.user.id !== owner.userId || account.server !== owner.server) throw signedOut();
    return send().catch((error: Error) => {
      throw isPermanent(error) ? new Refusal(error.message) : error;
    });
  }

  return {
    announce: (body, signal) => asOwner(() => api.createCapture({ body }, { signal })),
    upload: (...request) => asOwner(() => upload(...request)),
    submitAudit: (id, signal) => asOwner(() => api.submitAudit({ params: { id } }, { signal })),
    completeVisit: (id, signal) => asOwner(() => api.completeVisit({ params: { id } }, { signal })),
    deleteAudit: (id, signal) =>
      asOwner(() =>
        api.deleteAudit({ params: { id } }, { signal }).catch((error: unknown) => {
          if (toFailure(error).kind !== 'missing') throw error;
        }),
      ),
  };
}
