<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Toli</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Outfit-Regular;
        src: url(/Outfit-Regular.ttf);
      }
      @font-face {
        font-family: Outfit-Medium;
        src: url(/Outfit-Medium.ttf);
      }
      @font-face {
        font-family: Outfit-SemiBold;
        src: url(/Outfit-SemiBold.ttf);
      }
      @font-face {
        font-family: Outfit-Bold;
        src: url(/Outfit-Bold.ttf);
      }
      @font-face {
        font-family: Outfit-ExtraBold;
        src: url(/Outfit-ExtraBold.ttf);
      }
      @font-face {
        font-family: MaterialDesignIcons;
        src: url(/MaterialDesignIcons.ttf);
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      input,
      textarea,
      [role='dialog'] [tabindex='-1'] {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/preview.bundle?platform=web"></script>
  </body>
</html>
