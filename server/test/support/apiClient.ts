// One supertest request per API operation.
import supertest, { type Test } from 'supertest';

export class ApiClient {
  readonly http: supertest.Agent;

  constructor(baseUrl: string) {
    this.http = supertest(baseUrl);
  }

  requestCode(email: string): Test {
    return this.http.post('/auth/code').send({ email });
  }

  verifyCode(email: string, code: string): Test {
    return this.http.post('/auth/verify').send({ email, code });
  }

  signOut(token: string): Test {
    return this.http.post('/auth/sign-out').auth(token, { type: 'bearer' });
  }

  uploadBackup(token: string, baseRevision: unknown, snapshot: unknown): Test {
    return this.uploadJson(token, JSON.stringify({ baseRevision, snapshot }));
  }

  uploadJson(token: string, json: string): Test {
    return this.http.post('/backup').auth(token, { type: 'bearer' }).type('json').send(json);
  }

  downloadBackup(token: string): Test {
    return this.http.get('/backup').auth(token, { type: 'bearer' });
  }

  deleteAccount(token: string): Test {
    return this.http.delete('/account').auth(token, { type: 'bearer' });
  }

  getMediaUrl(mediaKey: string, purchaseToken?: string): Test {
    const request = this.http.get(`/media/${mediaKey}`);
    return purchaseToken === undefined
      ? request
      : request.set({ 'X-Purchase-Platform': 'android', 'X-Purchase-Token': purchaseToken });
  }
}
