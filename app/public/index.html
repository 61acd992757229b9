<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Steady</title>
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.json" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f4f1ea;
      }
      #root {
        display: flex;
      }
      textarea {
        field-sizing: content;
      }
      :focus-visible {
        outline: 3px solid #6479ad;
        outline-offset: 2px;
      }
      h1:focus-visible {
        outline: none;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #171d1d;
        }
      }
    </style>
    <script src="/register-service-worker.js" defer></script>
  </head>
  <body>
    <noscript>Steady needs JavaScript. <span lang="es">Steady necesita JavaScript.</span></noscript>
    <div id="root"></div>
  </body>
</html>
