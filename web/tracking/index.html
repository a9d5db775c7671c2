<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="robots" content="noindex, nofollow" />
    <meta name="referrer" content="no-referrer" />
    <meta name="color-scheme" content="only light" />
    <meta name="format-detection" content="telephone=no, date=no, address=no" />
    <title>Your delivery</title>
    <link rel="icon" href="./favicon.svg" type="image/svg+xml" />
    <script type="module" src="./main.js"></script>
  </head>
  <body>
    <main id="page" data-state="loading" aria-busy="true">
      <div class="band">
        <div class="masthead">
          <strong class="org" id="org"></strong>
          <strong class="signal" id="signal" hidden></strong>
        </div>
        <div class="emblem" id="emblem" hidden></div>
        <h1>
          <span class="label" id="label">Finding your delivery…</span>
          <span class="headline" id="headline"></span>
        </h1>
        <p class="caption" id="caption"></p>
      </div>

      <div class="sheet">
        <div class="stack" id="notices" hidden></div>
        <section class="map card" id="map" aria-label="Where your driver is" hidden>
          <div id="map-canvas"></div>
          <p class="map-note card" id="map-note" hidden></p>
          <button class="map-recentre button" id="map-recentre" type="button" hidden>Recenter</button>
        </section>
        <div class="stack">
          <div class="stack" id="rows"><div class="row card"></div></div>
          <ol class="progress card" id="progress" aria-label="Progress" hidden></ol>
          <dl class="record card" id="record" hidden></dl>
          <nav class="stack" id="contacts" aria-label="Contact us" hidden></nav>
          <button class="button" id="retry" type="button" hidden>Try again</button>
          <p class="footnote" id="map-failure" hidden></p>
          <p class="footnote" id="footnote">Nothing yet? Reload, or try another browser with JavaScript on.</p>
        </div>
      </div>
      <p class="unseen" id="announcer" role="status"></p>
    </main>
  </body>
</html>
