<!doctype html>
<html lang="en" style="height: 100%; font-family: system-ui, sans-serif">
  <meta charset="utf-8" />
  <title>Route map</title>
  <body style="height: 100%; margin: 0">
    <script type="module" src="./main.js"></script>
  </body>
</html>
