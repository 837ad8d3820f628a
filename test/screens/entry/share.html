<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Circletake</title>
    <link rel="icon" href="/icon.svg" />
  </head>
  <body>
    <div id="root"></div>
    <!-- cover -->
    <script type="module" src="../../../web/share.tsx"></script>
  </body>
</html>
