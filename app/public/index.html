<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F8F9FA" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#151718" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/lorito.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/square-180.png" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#f8f9fa, #151718);
      }
      #root {
        display: flex;
      }
      /* A phone's multiline input grows with its text by itself. */
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <noscript>Lorito needs JavaScript. <span lang="es">Lorito necesita JavaScript.</span></noscript>
    <div id="root"></div>
  </body>
</html>
