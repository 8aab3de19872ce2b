<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="" />
    <title>%WEB_TITLE%</title>
    <style>
      html {
        color-scheme: light dark;
        background: light-dark(#f9f7f5, #000);
      }
      html[data-theme='light'] {
        color-scheme: light;
      }
      html[data-theme='dark'] {
        color-scheme: dark;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid #5271ff;
        outline-offset: -2px;
      }
      input:not([type='datetime-local'], [type='date'], [type='time']),
      textarea {
        caret-color: #ff6b6b;
      }
      input:not([type='datetime-local'], [type='date'], [type='time']):focus-visible,
      textarea:focus-visible {
        outline: none;
      }
      ::-webkit-calendar-picker-indicator {
        margin: 0;
      }
    </style>
    <script>
      // The stored theme, before the first paint.
      const key = Object.keys(localStorage).find((name) => /^evenkeel.*\.theme$/.test(name));
      if (key) document.documentElement.dataset.theme = localStorage[key];
    </script>
  </head>
  <body>
    <noscript>Evenkeel needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
