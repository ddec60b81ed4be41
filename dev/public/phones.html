<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Dosetail on two phones</title>
    <style>
      body {
        display: flex;
        justify-content: center;
        align-items: center;
        gap: 48px;
        height: 100vh;
        margin: 0;
        background: #3f3f46;
      }
      iframe {
        flex: none;
        width: 390px;
        height: min(844px, 100vh - 48px);
        border: 10px solid #000;
        border-radius: 52px;
        box-shadow: 0 24px 64px #0008;
      }
    </style>
  </head>
  <body>
    <iframe title="Ana's phone" src="/?phone=left&login=1&safeArea=true"></iframe>
    <iframe title="Ben's phone" src="/?phone=right&login=2&safeArea=true"></iframe>
  </body>
</html>
