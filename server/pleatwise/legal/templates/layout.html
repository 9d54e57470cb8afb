<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>$title · Pleatwise</title>
    <style>
      body {
        max-width: 40rem;
        margin: 0 auto;
        padding: 24px 16px 48px;
        background: #f6f4f1;
        color: #26211d;
        font: 1rem/1.55 system-ui, sans-serif;
        overflow-wrap: break-word;
      }
      h1, h2 { font-family: Georgia, serif; font-weight: 600; line-height: 1.25; }
      h1 { margin: 0 0 12px; font-size: 1.75rem; }
      h2 { margin: 32px 0 8px; font-size: 1.25rem; }
      p { margin: 0 0 12px; }
      a { color: #96382e; }
      dl { margin: 0; padding: 4px 16px; border-radius: 16px; background: #ffffff; }
      dt { padding-top: 12px; font-weight: 600; }
      dd { margin: 0; padding-bottom: 12px; color: #6b645d; }
      dd + dt { border-top: 1px solid #e4dfd9; }
    </style>
  </head>
  <body>
    <main>
      <h1>$title</h1>
      $content
    </main>
  </body>
</html>
