<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Highlights: the home team wins 4–3 in overtime</title>
    <style>
      body {
        margin: 0;
        background: black;
      }
      video {
        position: fixed;
        width: 100%;
        height: 100%;
      }
      h1 {
        position: fixed;
        inset: 0 0 auto;
        margin: 0;
        padding: 16px 16px 40px;
        background: linear-gradient(black, transparent);
        color: white;
        font: 600 18px system-ui;
      }
    </style>
  </head>
  <body>
    <!-- As in a league's player, the title and the controls are spoilers that the app must hide. -->
    <video src="highlight.mp4" controls playsinline></video>
    <h1>Highlights: the home team wins 4–3 in overtime</h1>
  </body>
</html>
