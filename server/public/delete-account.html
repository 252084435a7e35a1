<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Delete your Loafwright account</title>
    <link rel="icon" href="assets/boule.svg" />
    <link rel="stylesheet" href="assets/delete-account.css" />
    <script type="module" src="assets/delete-account.js"></script>
  </head>
  <body>
    <main>
      <header>
        <div>
          <p class="label">Loafwright</p>
          <h1>Delete your account</h1>
        </div>
        <img src="assets/boule.svg" alt="" width="84" height="84" />
      </header>

      <noscript><p class="error">Turn on JavaScript to use this page.</p></noscript>

      <form id="email-step" class="card step" method="post">
        <p class="label">Step 1 of 2</p>
        <h2>Show that it’s yours</h2>
        <p>We’ll send a code to the email you sign in with. Nothing is deleted yet.</p>
        <div class="field">
          <label class="label" for="email">Email</label>
          <input id="email" type="email" autocomplete="email" maxlength="254" required />
        </div>
        <p class="error" role="alert"></p>
        <button class="button primary">Send code</button>
      </form>

      <form id="confirm-step" class="card step" method="post" hidden>
        <p class="label">Step 2 of 2</p>
        <h2>Enter the code and confirm</h2>
        <p>We sent a code to <strong id="recipient"></strong>.</p>
        <div class="field">
          <label class="label" for="code">6-digit code</label>
          <input
            id="code"
            inputmode="numeric"
            autocomplete="one-time-code"
            pattern="\s*\d{6}\s*"
            title="The 6 digits from the email"
            required
          />
        </div>
        <p class="error" role="alert"></p>
        <label class="confirmation">
          <input type="checkbox" required />
          I understand that my account and backup can’t be brought back.
        </label>
        <button class="button danger">Delete my account</button>
        <div class="secondary-actions">
          <button id="resend" class="text-button" type="button">Resend code</button>
          <button id="change-email" class="text-button" type="button">Change email</button>
        </div>
      </form>

      <section id="done-step" class="card step" tabindex="-1" hidden>
        <p class="label">All done</p>
        <h2>Your account is deleted</h2>
        <p>Your email and backup are gone from our server. Thank you for baking with us.</p>
      </section>

      <section class="card">
        <h2>What is deleted</h2>
        <ul>
          <li>Your account and email address</li>
          <li>Your backup of recipes, notes, bakes and starters</li>
          <li>Your sign-in on every phone</li>
        </ul>
        <h2>What stays</h2>
        <ul>
          <li>
            Recipes on your phone. To erase those too, open Settings in the app and choose
            <strong>Delete my data</strong>.
          </li>
          <li>Packs you bought, which belong to your App Store or Google Play account.</li>
        </ul>
      </section>
    </main>
  </body>
</html>
