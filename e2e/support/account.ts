import { randomUUID } from 'node:crypto';

/** A new address for each test, because the server limits codes per email. */
export function createEmail() {
  return `baker-${randomUUID().slice(0, 8)}@example.com`;
}

/** Signs in from the email step, with the code that the server sent over SMTP. */
export async function completeSignIn(app, server, email) {
  await app.fillField('Email', email);
  await app.pressButton('Send code');
  await app.fillField('6-digit code', await server.takeSignInCode(email));
}
