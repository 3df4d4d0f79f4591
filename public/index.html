<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <!-- interactive-widget keeps a form's Save button above Android's keyboard. -->
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#f2f3f5" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#0f1114" />
    <meta
      name="description"
      content="Track your electricity, gas, water and heat meters, and know your bill before it comes."
    />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icons/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #f2f3f5;
      }
      html {
        /* Pull-to-refresh would reload a half-filled form. */
        overscroll-behavior-y: none;
      }
      #root {
        display: flex;
      }
      /* Two colors, so that the ring shows on a filled button as well as on a card. */
      [role][tabindex='0']:focus-visible {
        outline: 2px solid CanvasText;
        box-shadow: inset 0 0 0 4px Canvas;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0f1114;
        }
      }
    </style>
  </head>
  <body>
    <noscript>
      <p>This app needs JavaScript.</p>
      <p lang="de">Diese App braucht JavaScript.</p>
    </noscript>
    <div id="root"></div>
  </body>
</html>
