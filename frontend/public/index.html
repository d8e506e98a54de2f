<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#0B0F19" />
    <title>Meter Tracker</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #0b0f19;
        color: #f9fafb;
        color-scheme: dark;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Meter Tracker needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
