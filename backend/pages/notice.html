<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{title} · Meter Tracker</title>
    <link rel="stylesheet" href="/pages/page.css" />
    <link rel="icon" href="data:," />
  </head>
  <body>
    <main>
      <h1>{title}</h1>
      <p class="product">Meter Tracker</p>
      <div class="card">
        <p>{text}</p>
      </div>
    </main>
  </body>
</html>
