<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Belltower</title>
    <meta name="theme-color" content="#5565E6" />
    <meta name="description" content="Campus events, dining menus, a student marketplace and emergency contacts." />
    <meta name="apple-mobile-web-app-status-bar-style" content="black-translucent" />
    <link rel="manifest" href="/app/manifest.json" />
    <link rel="apple-touch-icon" href="/app/icons/apple-touch-icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        color-scheme: light dark;
        --page: #f5f5f5;
        --focus: #0b5cdd;
      }
      @media (prefers-color-scheme: dark) {
        html {
          --page: #10131f;
          --focus: #8ab8ff;
        }
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        background: var(--page);
      }
      #root {
        display: flex;
      }
      /* Two tones, drawn inside the control: visible on cards and gradients, and never clipped. */
      body :focus-visible:not(input, textarea) {
        outline: 2px solid var(--focus);
        outline-offset: -2px;
        box-shadow: inset 0 0 0 4px var(--page);
      }
    </style>
  </head>
  <body>
    <noscript>Belltower needs JavaScript. In an emergency, <a href="tel:911">call 911</a>.</noscript>
    <div id="root"></div>
  </body>
</html>
