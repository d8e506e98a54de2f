<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Set up · Meter Tracker</title>
    <link rel="stylesheet" href="/pages/page.css" />
    <link rel="icon" href="data:," />
    <script type="module" src="/pages/setup.js"></script>
  </head>
  <body>
    <main>
      <h1>Set up</h1>
      <p class="product">Meter Tracker</p>
      <form id="setup" class="card" method="post">
        <p>This creates the utility and its first staff user.</p>
        <label>Utility name <input name="utilityName" required autofocus /></label>
        <label
          >Time zone
          <select name="timeZone"></select
        ></label>
        <label>Your name <input name="displayName" autocomplete="name" required /></label>
        <label
          >Your work e-mail <input name="email" inputmode="email" autocapitalize="none" autocomplete="email" required
        /></label>
        <button>Set up</button>
      </form>
      <div id="done" class="card" hidden>
        <p>All set. Sign in as <strong id="address"></strong>.</p>
        <a class="button" href="/app">Open the app</a>
        <button id="correct" type="button" class="quiet">Correct these details</button>
        <p>This link works until the first sign-in.</p>
      </div>
      <p role="alert"></p>
    </main>
  </body>
</html>
