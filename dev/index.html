<!DOCTYPE html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Dayleaf</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
      }
      body {
        background: #faf7f1;
        -webkit-font-smoothing: antialiased;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #1a2029;
        }
      }
      #root {
        display: flex;
      }
      /* A phone draws no permanent scroll bars, and no outline on a text field. */
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      /* A browser scrolls clipped views to reveal the caret; a phone does not. */
      [data-testid='page-canvas'],
      [data-testid='page-canvas'] div:has(textarea) {
        overflow: clip !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./preview_entry.js"></script>
  </body>
</html>
