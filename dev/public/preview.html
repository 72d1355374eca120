<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Unspool app preview</title>
    <link rel="icon" href="data:,">
    <style>
      html, body, #root { height: 100%; margin: 0; overscroll-behavior: none; }
      body { overflow: hidden; -webkit-font-smoothing: antialiased; }
      #root { display: flex; }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/preview.bundle?platform=web&lazy=false"></script>
  </body>
</html>
