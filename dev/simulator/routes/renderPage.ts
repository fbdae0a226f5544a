import { html } from 'hono/html';

export type Html = ReturnType<typeof html>;

export function renderPage(title: string, content: Html): Html {
  return html`<!doctype html>
    <html lang="pt-BR">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <style>
          body {
            font:
              16px/1.5 system-ui,
              sans-serif;
            max-width: 32rem;
            margin: auto;
            padding: 1.5rem;
            background: #fff;
            color: #18181b;
          }
          form {
            display: grid;
            gap: 0.75rem;
          }
          input,
          button {
            font: inherit;
            padding: 0.75rem;
            border: 1px solid #71717a;
            border-radius: 0.5rem;
          }
          button {
            background: #1d4ed8;
            color: #fff;
          }
          img {
            width: 100%;
          }
        </style>
      </head>
      <body>
        <h1>${title}</h1>
        ${content}
      </body>
    </html>`;
}
