<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#101828" />
    <meta name="color-scheme" content="light dark" />
    <title>Check-In Scanner</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        /* A pull at the top of a list must not reload the scanner. */
        overscroll-behavior: none;
        background: #101828;
        color: #fff;
      }
      #root {
        display: flex;
        flex-direction: column;
      }
    </style>
  </head>
  <body>
    <noscript>The scanner needs JavaScript. Allow it for this site, then reload.</noscript>
    <main id="root"></main>
    <script type="module" src="/index.web.js"></script>
  </body>
</html>
