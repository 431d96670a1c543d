<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#6C3BAA" />
    <title>Saltmark</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f8fafc;
      }
      #root {
        display: flex;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #111827;
          color: #f1f5f9;
        }
      }
      html {
        scrollbar-color: #7c8ba1 transparent;
      }
    </style>
  </head>
  <body>
    <noscript>Saltmark needs JavaScript, because everything is worked out on your device.</noscript>
    <div id="root"></div>
    <script>
      addEventListener("load", () => navigator.serviceWorker?.register("/sw.js"));
    </script>
  </body>
</html>
