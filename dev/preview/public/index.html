<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Ruckcall</title>
    <link rel="icon" href="data:," />
    <style>
      html {
        height: 100%;
        background: #d9dee6;
      }
      /* The transform keeps sheets and dialogs inside the phone-sized body. */
      body {
        height: 100%;
        max-width: 430px;
        margin: 0 auto;
        overflow: hidden;
        transform: translateZ(0);
      }
      #root {
        display: flex;
        height: 100%;
      }
      /* A covered screen keeps its layout, as on a phone. At zero size, a list mounts every row. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      input,
      textarea,
      select {
        outline: none;
      }
      dialog {
        width: 240px;
        padding: 20px 16px 4px;
        border: 0;
        border-radius: 14px;
        font:
          14px system-ui,
          sans-serif;
        text-align: center;
        white-space: pre-line;
      }
      dialog::backdrop {
        background: #0006;
      }
      dialog h2 {
        margin: 0;
        font-size: 17px;
      }
      dialog button {
        width: 100%;
        padding: 12px;
        border: 0;
        border-top: 1px solid #ddd;
        background: none;
        color: #0b57d0;
        font: inherit;
        font-size: 16px;
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
  </body>
</html>
