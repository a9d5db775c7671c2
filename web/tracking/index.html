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
          <p class="org" id="org"></p>
          <p class="signal" id="signal" hidden></p>
        </div>
        <div class="hero">
          <div class="emblem" id="emblem"></div>
          <h1>
            <span class="label" id="label">Finding your delivery…</span>
            <span class="headline" id="headline"></span>
          </h1>
          <p class="caption" id="caption"></p>
        </div>
      </div>

      <div class="sheet">
        <div class="notices" id="notices" hidden></div>
        <section class="map" id="map" aria-label="Where your driver is" hidden>
          <div class="map-canvas" id="map-canvas"></div>
          <p class="map-note" id="map-note" hidden></p>
          <button class="map-recentre" id="map-recentre" type="button" hidden>Recenter</button>
        </section>
        <div class="details">
          <ol class="progress" id="progress" aria-label="Progress" hidden></ol>
          <div class="rows" id="rows"></div>
          <dl class="record" id="record" hidden></dl>
          <nav class="contacts" id="contacts" aria-label="Contact us" hidden></nav>
          <button class="main-button" id="retry" type="button" hidden>Try again</button>
          <p class="footnote" id="map-failure" hidden></p>
          <p class="footnote" id="footnote"></p>
          <noscript><p class="footnote">Turn on JavaScript to see when your delivery will arrive.</p></noscript>
        </div>
      </div>
      <p class="unseen" id="announcer" role="status"></p>
    </main>
  </body>
</html>
