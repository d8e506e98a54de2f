<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Set up · Meter Tracker</title>
    <link rel="stylesheet" href="/pages/page.css" />
    <link rel="icon" href="data:," />
  </head>
  <body>
    <main>
      <h1>Set up</h1>
      <p class="product">Meter Tracker</p>
      <div class="card">
        <p>This is not the whole set-up link. Open the one that the server printed when it started.</p>
      </div>
    </main>
  </body>
</html>
