<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Snagwren preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <template id="desktop-layout">
      <main class="desktop">
        <iframe title="Snagwren"></iframe>
        <aside>
          <h1>Snagwren preview</h1>
          <div id="controls"></div>
        </aside>
      </main>
    </template>
    <template id="phone-layout">
      <div id="root"><p class="message">Building the preview…</p></div>
      <div class="status-bar" aria-hidden="true"></div>
      <div class="home-bar" aria-hidden="true"></div>
      <script src="/preview-api/sqlite3.js"></script>
      <script src="/dev/preview/index.bundle?platform=web&dev=true"></script>
    </template>
    <script>
      // A large window shows this page again in an iframe, so that the app measures a phone-size window.
      const isDesktop = window.innerWidth >= 900;
      const template = document.getElementById(isDesktop ? 'desktop-layout' : 'phone-layout');
      const layout = document.createRange().createContextualFragment(template.innerHTML);
      layout.querySelector('iframe')?.setAttribute('src', location.href);
      for (const script of layout.querySelectorAll('script')) script.async = false;
      document.body.append(layout);
    </script>
  </body>
</html>
