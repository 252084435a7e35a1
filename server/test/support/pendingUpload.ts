// An upload whose headers have reached the server and whose body the test has yet to send.
import { once } from 'node:events';
import { request as createRequest, type ClientRequest } from 'node:http';

interface PendingUpload {
  request: ClientRequest;
  /** undefined if the connection ends without a response. */
  status: Promise<number | undefined>;
}

/** Without `contentLength`, the body uses chunked encoding. */
export async function startUpload(
  baseUrl: string,
  token: string,
  contentLength?: number,
): Promise<PendingUpload> {
  const request = createRequest(`${baseUrl}/backup`, {
    method: 'POST',
    agent: false,
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'application/json',
      Expect: '100-continue',
      ...(contentLength !== undefined && { 'Content-Length': contentLength }),
    },
  });
  const status = new Promise<number | undefined>((resolve) => {
    request.on('response', (response) => {
      resolve(response.resume().statusCode);
    });
    request.on('error', () => {
      resolve(undefined);
    });
  });
  await once(request, 'continue');
  return { request, status };
}
