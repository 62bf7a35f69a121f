<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <!-- Blocks the image request to google.com with which Firestore probes a failed connection. -->
    <meta http-equiv="Content-Security-Policy" content="img-src 'self' data:" />
    <title>Pennant</title>
    <link rel="icon" href="./favicon.svg" />
    <link rel="stylesheet" href="./styles/phone.css" />
    <link rel="stylesheet" href="./styles/frame.css" />
    <link rel="stylesheet" href="./styles/panel.css" />
    <link rel="stylesheet" href="./styles/systemUi.css" />
  </head>
  <body>
    <template id="frame-layout">
      <main class="frame-layout">
        <iframe class="phone-frame" title="Phone"></iframe>
        <div id="panel"></div>
      </main>
    </template>
    <script type="module" src="./index.ts"></script>
  </body>
</html>
