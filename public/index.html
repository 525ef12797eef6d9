<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <meta name="description" content="Names the US peaks, lakes and towns around you, offline." />
    <meta name="theme-color" content="#FAF6EB" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#1E2520" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #f4efe3;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #111613;
        }
      }
      #root {
        display: flex;
      }
      /* A mid tone, which reaches 3:1 on cream, moss and slate alike. */
      :where(:focus-visible) {
        outline: 3px solid #b86e00;
        outline-offset: -2px;
      }
      /* These take the focus only to pass it on. */
      :where([tabindex='-1']:focus-visible) {
        outline: none;
      }
      /* Paper's ripple ignores its theme's animation scale. */
      @media (prefers-reduced-motion: reduce) {
        * {
          transition: none !important;
        }
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
