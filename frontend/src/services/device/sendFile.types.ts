export interface FileRequest {
  method: 'PUT' | 'POST';
  /** A path on the signed-in user's server. */
  url: string;
  signal?: AbortSignal;
  onProgress?: (share: number) => void;
}

/** The server tells a file's type from its bytes. */
export const RAW_BODY = { 'Content-Type': 'application/octet-stream' };

/** Sends a local file as the raw body. Resolves to the reply's JSON, or fails with an `ApiFailure`. */
export type SendFile = (uri: string, request: FileRequest) => Promise<unknown>;
