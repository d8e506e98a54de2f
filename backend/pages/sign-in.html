<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sign in · Meter Tracker</title>
    <link rel="stylesheet" href="/pages/page.css" />
    <link rel="icon" href="data:," />
    <script type="module" src="/pages/sign-in.js"></script>
  </head>
  <body>
    <main>
      <h1>Sign in</h1>
      <p class="product">Meter Tracker</p>
      <form id="ask" class="card" method="post">
        <p>We will e-mail you an 8-digit code.</p>
        <label
          >Work e-mail
          <input name="email" inputmode="email" autocapitalize="none" autocomplete="email" required autofocus
        /></label>
        <button>Send code</button>
        <button id="have" type="button" class="quiet">I already have a code</button>
      </form>
      <form id="prove" class="card" method="post" hidden>
        <p>Enter the code sent to <strong id="address"></strong>. It works for 10 minutes.</p>
        <label>Code <input name="code" inputmode="numeric" autocomplete="one-time-code" required /></label>
        <button>Sign in</button>
        <button id="again" type="button" class="quiet">Ask for a new code</button>
      </form>
      <div id="back" class="card" hidden>
        <a id="return" class="button">Return to the app</a>
      </div>
      <p role="alert"></p>
    </main>
  </body>
</html>
