<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: var(--band);
      }
      #root {
        display: flex;
      }
      html.dark {
        color-scheme: dark;
      }
      /* The fallback shows until the bundled font has arrived. */
      body .font-regular {
        font-family: Inter_400Regular, system-ui, sans-serif;
      }
      body .font-strong {
        font-family: Inter_600SemiBold, system-ui, sans-serif;
      }
      body .font-heavy {
        font-family: Inter_700Bold, system-ui, sans-serif;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
