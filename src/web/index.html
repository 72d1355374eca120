<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content">
    <meta name="color-scheme" content="only light">
    <meta name="robots" content="noindex">
    <meta name="format-detection" content="telephone=no">
    <!--head-->
    <link rel="icon" href="/favicon.svg" type="image/svg+xml">
    <link rel="apple-touch-icon" href="/apple-touch-icon.png">
    <script type="module" src="./main.jsx"></script>
  </head>
  <body>
    <div id="app"></div>
    <!-- Shown until #app has content, so that a slow network paints before the script arrives. -->
    <main class="page page-skeleton" aria-busy="true">
      <div class="page-header"><p class="wordmark">Unsp<span>oo</span>l</p></div>
      <div class="page-content">
        <h1 class="label">Loading your invitation</h1>
        <noscript><p class="notice">The camera needs JavaScript. Switch it on, then reload this page.</p></noscript>
        <div class="skeleton page-skeleton-headline"></div>
        <div class="skeleton page-skeleton-display"></div>
        <div class="page-skeleton-looks">
          <div class="skeleton"></div>
          <div class="skeleton"></div>
          <div class="skeleton"></div>
        </div>
        <div class="skeleton page-skeleton-control"></div>
      </div>
      <div class="page-footer"><div class="skeleton page-skeleton-control"></div></div>
    </main>
  </body>
</html>
