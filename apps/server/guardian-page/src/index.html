<!doctype html>
<html lang="ko">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta property="og:title" content="학원 차량 위치" />
    <meta property="og:description" content="눌러서 차량 위치와 도착 예정 시각을 확인하세요." />
    <title>학원 차량 위치</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/ride/page.css" />
    <script type="module" src="/ride/main.js"></script>
  </head>
  <body>
    <noscript>차량 위치를 보려면 브라우저에서 JavaScript를 켜 주세요.</noscript>
  </body>
</html>
