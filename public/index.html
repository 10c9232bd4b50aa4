<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }

      /* The splash, until the app has loaded. */
      #root:empty {
        background: url('/splash.svg') center no-repeat;
      }
      html {
        background: #f6f2ea;
      }
      html[data-theme='dark'] {
        background: #0e1415;
      }
      @media (prefers-color-scheme: dark) {
        html:not([data-theme='light']) {
          background: #0e1415;
        }
      }
    </style>
    <script src="/splash-theme.js"></script>
  </head>
  <body>
    <noscript>Dilasa needs JavaScript. दिलासा के लिए JavaScript चालू करें।</noscript>
    <div id="root"></div>
  </body>
</html>
