import { endpoints } from '@shelf-audit/core';
import { currentAccount } from '@/services/account';
import { api, toFailure } from '@/services/api';
import { signedOut } from '@/services/api/failure';
import { keptFiles } from '@/services/device/keptFiles';
import { uploadFile } from '@/services/upload';
import { Refusal, type Owner, type Transport } from './engine/ports';

function isPermanent(error: unknown): boolean {
  const { kind, problem } = toFailure(error);
  // A mismatch means that the file was damaged on the way.
  return (
    ['refused', 'forbidden', 'missing'].includes(kind) && problem?.code !== 'checksum_mismatch'
  );
}

const upload: Transport['upload'] = async (item, signal, onProgress) => {
  const endpoint = endpoints.uploadCaptureFile;
  const url = endpoint.url.replace(':id', item.id);
  const file = await keptFiles.open(item.id);
  return uploadFile(file.uri, { ...endpoint, url, signal, onProgress }).finally(file.close);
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
