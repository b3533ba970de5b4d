import { isAxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { currentAccount, type Account } from '../account';
import { recheckConnectivity } from '../connectivity';
import { createTransport } from './call';
import { signedOut, toFailure } from './failure';
import { isSameUser, refreshAccess } from './refresh';

interface SignedRequest extends InternalAxiosRequestConfig {
  /** Whose request this is. A repeat is never sent under a user who signed in meanwhile. */
  sender?: Account;
  repeated?: boolean;
}

/** Talks to the signed-in user's server with their token, and rejects with an `ApiFailure`. */
export const http = createTransport();

http.interceptors.request.use((request: SignedRequest) => {
  const sender = request.sender ?? currentAccount();
  if (!sender) throw signedOut();
  request.sender = sender;
  request.baseURL = sender.server;
  request.headers.Authorization = `Bearer ${sender.accessToken}`;
  return request;
});

function dropIfSignedOut(response: AxiosResponse): AxiosResponse {
  const { sender }: SignedRequest = response.config;
  if (sender && !isSameUser(currentAccount(), sender)) throw signedOut();
  return response;
}

http.interceptors.response.use(dropIfSignedOut, async (error: unknown) => {
  const failure = toFailure(error);
  if (failure.kind === 'unreachable') recheckConnectivity();

  const request: SignedRequest | undefined = isAxiosError(error) ? error.config : undefined;
  if (failure.kind !== 'signed_out' || !request?.sender || request.repeated) throw failure;
  const repeat: SignedRequest = {
    ...request,
    sender: await refreshAccess(request.sender),
    repeated: true,
  };
  return http.request(repeat);
});
