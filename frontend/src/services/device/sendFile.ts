import { File } from 'expo-file-system';
import { currentAccount, type Account } from '../account';
import { failureFromReply, refreshAccess, unreachable } from '../api';
import { signedOut } from '../api/failure';
import { recheckConnectivity } from '../connectivity';
import { RAW_BODY, type SendFile } from './sendFile.types';

/** The system streams the file, and on iOS carries on in the background. That goes around axios. */
export const sendFile: SendFile = async (uri, { method, url, signal, onProgress }) => {
  const sendAs = ({ server, accessToken }: Account) =>
    new File(uri)
      .upload(server + url, {
        httpMethod: method,
        headers: { ...RAW_BODY, Authorization: `Bearer ${accessToken}` },
        signal,
        onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
      })
      .catch(() => {
        recheckConnectivity();
        throw unreachable();
      });

  const account = currentAccount();
  if (!account) throw signedOut();
  let reply = await sendAs(account);
  if (failureFromReply(reply.status, reply.body).kind === 'signed_out')
    reply = await sendAs(await refreshAccess(account));
  if (reply.status >= 300) throw failureFromReply(reply.status, reply.body);
  try {
    return JSON.parse(reply.body) as unknown;
  } catch {
    throw unreachable(reply.status);
  }
};
