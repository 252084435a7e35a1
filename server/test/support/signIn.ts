// Signs in through the API with the code that arrives over SMTP.
import { verifyResponseSchema, type VerifyResponse } from '../../src/auth/schemas.js';
import type { TestServer } from './testServer.js';

export const EMAIL = 'baker@example.com';
export const OTHER_EMAIL = 'other@example.com';

type SignInTarget = Pick<TestServer, 'api' | 'mails'>;

export async function receiveCode({ api, mails }: SignInTarget, email = EMAIL): Promise<string> {
  await api.requestCode(email).expect(200);
  const mail = mails.at(-1);
  if (!mail) {
    throw new Error(`The SMTP server received no mail for ${email}`);
  }
  return mail.code;
}

export async function signIn(target: SignInTarget, email = EMAIL): Promise<VerifyResponse> {
  const code = await receiveCode(target, email);
  const response = await target.api.verifyCode(email, code).expect(200);
  return verifyResponseSchema.parse(response.body);
}

export function getIncorrectCode(correctCode: string): string {
  return correctCode === '000000' ? '000001' : '000000';
}
