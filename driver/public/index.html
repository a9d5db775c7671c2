<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="only light" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/driver/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/driver/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
      /* For src/components/ui/elements.web.js. With :where, any style that a component gives wins. */
      :where(.view, .text) {
        position: relative;
        box-sizing: border-box;
        min-width: 0;
        margin: 0;
        padding: 0;
        border: 0 solid;
        background: none;
        text-align: start;
      }
      :where(.view) {
        display: flex;
        flex: 0 0 auto;
        flex-direction: column;
        align-items: stretch;
        min-height: 0;
      }
      :where(.text) {
        white-space: pre-wrap;
        overflow-wrap: break-word;
      }
      button {
        cursor: pointer;
        touch-action: manipulation;
      }
      button:enabled:active {
        opacity: 0.7;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
