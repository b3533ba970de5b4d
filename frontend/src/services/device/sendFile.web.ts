import { http } from '../api';
import { RAW_BODY, type SendFile } from './sendFile.types';

export const sendFile: SendFile = async (uri, { onProgress, ...request }) => {
  const reply = await http.request<unknown>({
    ...request,
    data: await (await fetch(uri)).blob(),
    headers: RAW_BODY,
    timeout: 0,
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  });
  return reply.data;
};
