<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Delete your account · Lintel</title>
    <link rel="icon" href="/favicon.png" type="image/png" />
    <link rel="stylesheet" href="/pages.css" />
  </head>
  <body>
    <header>
      <h1>Delete your account</h1>
      <nav>
        <a href="/">Open Lintel</a>
        <a href="/privacy">Privacy policy</a>
        <a href="/fr/delete-account" lang="fr">Français</a>
      </nav>
    </header>
    <main>
      <section>
        <h2>How to delete it</h2>
        <p>
          You can do this in the Lintel app, or in a browser without installing
          anything.
        </p>
        <ol>
          <li>Open the <a href="/account">Account screen</a>.</li>
          <li>
            If you are not signed in, enter your email address, then the code
            that you receive.
          </li>
          <li>
            Choose <strong>Delete account and cloud data</strong>, and confirm.
          </li>
        </ol>
      </section>
      <section>
        <h2>What is deleted</h2>
        <p>
          Your email address, your projects and their images are removed from
          the server at once, and every device is signed out. This cannot be
          undone.
        </p>
      </section>
      <section>
        <h2>What stays</h2>
        <ul>
          <li>
            Your projects stay on your devices. Before the deletion, Lintel
            downloads those that the device you are using does not have. On a
            shared device, delete them from the projects list afterwards.
          </li>
          <li>
            Earlier backups of the server and its request log remain until
            whoever runs the server discards them.
          </li>
        </ul>
      </section>
      <section>
        <h2>Deleting one project</h2>
        <p>
          To keep your account, open the project’s menu in the projects list and
          choose <strong>Delete</strong>. At the next sync it is removed from
          the server and from your other devices. Its images leave the server 30
          days later.
        </p>
      </section>
    </main>
  </body>
</html>
