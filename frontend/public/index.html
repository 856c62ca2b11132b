<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta
      name="theme-color"
      content="#ffffff"
      media="(prefers-color-scheme: light)"
    />
    <meta
      name="theme-color"
      content="#212121"
      media="(prefers-color-scheme: dark)"
    />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#ffffff, #212121);
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      /* A phone's multi-line field grows with its text. A textarea has to be told to. */
      textarea {
        field-sizing: content;
      }
      [tabindex='-1'] {
        outline: none;
      }
      :focus-visible {
        outline-color: #448aff;
      }
    </style>
  </head>
  <body>
    <noscript>Flatshare Finding needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
