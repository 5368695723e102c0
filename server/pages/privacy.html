<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Privacy policy · Lintel</title>
    <link rel="icon" href="/favicon.png" type="image/png" />
    <link rel="stylesheet" href="/pages.css" />
  </head>
  <body>
    <header>
      <h1>Privacy policy</h1>
      <nav>
        <a href="/">Open Lintel</a>
        <a href="/delete-account">Delete your account</a>
        <a href="/fr/privacy" lang="fr">Français</a>
      </nav>
    </header>
    <main>
      <section>
        <h2>Without an account</h2>
        <p>
          Your plans, photos, prices and estimates stay on your device. Reading
          a plan from a photo, the 3D view and the PDF all run there. Lintel has
          no advertising, analytics or tracking, and sets no cookies.
        </p>
        <p>
          The camera and your photos are used only when you choose to import a
          plan.
        </p>
      </section>
      <section>
        <h2>With an account</h2>
        <p>
          An account is optional. Its only purpose is to sync your projects
          between your devices. For that, this server stores:
        </p>
        <ul>
          <li>
            your email address, and the date on which the account was created;
          </li>
          <li>
            your projects, with their imported plan images and 3D snapshots;
          </li>
          <li>
            a record of each signed-in device: a hash of its sign-in key and
            when it was last used.
          </li>
        </ul>
        <p>
          Other users cannot see any of it. Projects are not encrypted end to
          end, so whoever runs this server can access them.
        </p>
      </section>
      <section>
        <h2>Signing in and security</h2>
        <p>
          Your address is passed to this server’s mail provider to deliver your
          sign-in code. Lintel sends no other email.
        </p>
        <p>
          To limit guessing, the server counts sign-in attempts under a hash of
          the email address and of the IP address. Its log records the IP
          address, time and path of each request, including those that load the
          web app. The log holds no email address, code or project content.
        </p>
      </section>
      <section>
        <h2>How long data is kept</h2>
        <ul>
          <li>
            <strong>Your account and projects:</strong> until you delete them. A
            deleted project leaves only a marker, which tells your other devices
            to remove it.
          </li>
          <li><strong>An image that no project uses:</strong> 30 days.</li>
          <li>
            <strong>Sign-in attempts:</strong> 30 days after the last one. A
            code lasts 10 minutes.
          </li>
          <li>
            <strong>A signed-in device:</strong> until you sign out while
            online, or after 180 days without use.
          </li>
        </ul>
        <p>
          Whoever runs this server decides how long its logs and backups are
          kept.
        </p>
      </section>
      <section>
        <h2>Your choices</h2>
        <p>
          On the Account screen you can turn sync off, sign out or
          <a href="/delete-account">delete your account</a>. Your projects stay
          on your device in each case, and you can export them from the app at
          any time.
        </p>
      </section>
    </main>
  </body>
</html>
