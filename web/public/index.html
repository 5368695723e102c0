<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="only light" />
    <meta name="theme-color" content="#1873CC" />
    <meta
      name="description"
      content="Draw a house plan, see it in 3D and get a line-by-line building estimate, offline."
    />
    <title>Lintel</title>
    <link rel="icon" href="/favicon.png" type="image/png" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <link rel="manifest" href="/manifest.json" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
      #root:empty {
        background: url('/icons/logo.png') center / 128px no-repeat;
      }
      /* The ring is inset, since cards clip their rows, and two-tone to show on any fill. */
      :is(button, [tabindex='0']:not(input, select)):focus-visible {
        outline: 2px solid #1f2937;
        outline-offset: -2px;
        box-shadow: inset 0 0 0 4px #ffffff;
      }
      [role='heading']:focus {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>Lintel needs JavaScript. Lintel a besoin de JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
