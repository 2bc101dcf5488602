<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Petik dev inbox</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="inbox.css" />
    <script type="module" src="inbox.js"></script>
  </head>
  <body>
    <header>
      <h1>Petik dev inbox</h1>
      <p id="status" role="status">Connecting…</p>
    </header>
    <main>
      <section>
        <h2>SMS</h2>
        <ul id="sms" data-empty-text="Request a sign-in code in the app."></ul>
      </section>
      <section>
        <h2>Pushes</h2>
        <ul
          id="pushes"
          data-empty-text="Allow notifications in the app, then advance an order."
        ></ul>
      </section>
      <section>
        <h2>Test logins</h2>
        <ul id="logins"></ul>
        <h2>Run a scheduled job now</h2>
        <div id="jobs"></div>
      </section>
    </main>
  </body>
</html>
