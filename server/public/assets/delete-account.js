// Drives the deletion page with the API calls that the app uses.
const REQUEST_TIMEOUT_MS = 10_000;

const ERROR_TEXTS = {
  invalid_request: 'That doesn’t look right. Check it for typos and try again.',
  code_incorrect: 'That code doesn’t match. Check the latest email and try again.',
  code_expired: 'That code no longer works. Ask for a new one below.',
  unauthorized: 'We couldn’t confirm the deletion. Ask for a new code and try again.',
  mail_unavailable: 'We couldn’t send the email. Check the address, or try again in a moment.',
};
const FALLBACK_ERROR_TEXT = 'We couldn’t reach Loafwright. Check your connection and try again.';

const emailStep = document.querySelector('#email-step');
const confirmStep = document.querySelector('#confirm-step');
const doneStep = document.querySelector('#done-step');
const emailInput = document.querySelector('#email');
const codeInput = document.querySelector('#code');
const resendButton = document.querySelector('#resend');

// A code is single-use, so the token is kept for a retry of a failed deletion.
let sessionToken;
let countdownTimeout;

class ApiError extends Error {
  constructor({ code, message, retryAfterSec }) {
    super(message);
    this.code = code;
    this.retryAfterSec = retryAfterSec;
  }
}

async function sendRequest(path, options) {
  const response = await fetch(path, {
    ...options,
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) {
    throw new ApiError((await response.json()).error);
  }
  return response;
}

async function postJson(path, body) {
  const response = await sendRequest(path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  return response.json();
}

function getErrorText({ code, retryAfterSec }) {
  if (code === 'rate_limited') {
    return `Too many tries for now. Try again ${formatDelay(retryAfterSec)}.`;
  }
  return ERROR_TEXTS[code] ?? FALLBACK_ERROR_TEXT;
}

function formatDelay(delaySec) {
  const formatter = new Intl.RelativeTimeFormat('en');
  if (delaySec > 3600) {
    return formatter.format(Math.ceil(delaySec / 3600), 'hour');
  }
  if (delaySec > 60) {
    return formatter.format(Math.ceil(delaySec / 60), 'minute');
  }
  return formatter.format(delaySec, 'second');
}

function showStep(visibleStep) {
  for (const step of [emailStep, confirmStep, doneStep]) {
    step.hidden = step !== visibleStep;
  }
  (visibleStep.querySelector('input') ?? visibleStep).focus();
}

function updateResendCountdown(resendAllowedAtMs) {
  const remainingSec = Math.ceil((resendAllowedAtMs - Date.now()) / 1000);
  const isWaiting = remainingSec > 0;
  resendButton.disabled = isWaiting;
  resendButton.textContent = isWaiting ? `Resend in ${remainingSec} s` : 'Resend code';
  clearTimeout(countdownTimeout);
  if (isWaiting) {
    countdownTimeout = setTimeout(() => updateResendCountdown(resendAllowedAtMs), 1000);
  }
}

async function requestCode() {
  const { resendAfterSec } = await postJson('auth/code', { email: emailInput.value });
  sessionToken = undefined;
  confirmStep.reset();
  document.querySelector('#recipient').textContent = emailInput.value;
  updateResendCountdown(Date.now() + resendAfterSec * 1000);
  showStep(confirmStep);
}

// Verification creates a missing account, so it runs only once the deletion is confirmed.
async function deleteAccount() {
  const credentials = { email: emailInput.value, code: codeInput.value };
  sessionToken ??= (await postJson('auth/verify', credentials)).token;
  await sendRequest('account', {
    method: 'DELETE',
    headers: { Authorization: `Bearer ${sessionToken}` },
  });
  showStep(doneStep);
}

/** Returns an event handler that runs one action of `form` at a time and shows its error. */
function createActionHandler(form, action) {
  return async (event) => {
    event.preventDefault();
    if (form.getAttribute('aria-busy') === 'true') {
      return;
    }
    form.setAttribute('aria-busy', 'true');
    for (const errorElement of document.querySelectorAll('.error')) {
      errorElement.textContent = '';
    }
    try {
      await action();
    } catch (error) {
      form.querySelector('.error').textContent = getErrorText(error);
    } finally {
      form.setAttribute('aria-busy', 'false');
    }
  };
}

emailStep.addEventListener('submit', createActionHandler(emailStep, requestCode));
confirmStep.addEventListener('submit', createActionHandler(confirmStep, deleteAccount));
resendButton.addEventListener('click', createActionHandler(confirmStep, requestCode));
document.querySelector('#change-email').addEventListener(
  'click',
  createActionHandler(confirmStep, () => showStep(emailStep)),
);
