<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
        height: 100%;
      }
      /* The app draws the focus border of its inputs, and a phone shows no scroll bars. */
      input,
      textarea {
        outline: none;
      }
      * {
        scrollbar-width: none;
      }

      @media (min-width: 600px) {
        html {
          display: grid;
          place-items: center;
          overflow: hidden;
          background: #33333d;
        }
        /* The transform makes the body the containing block of modals, which are position: fixed. */
        body {
          width: 390px;
          height: min(844px, 100vh - 32px);
          border-radius: 32px;
          transform: translateZ(0);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
