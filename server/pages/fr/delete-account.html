<!doctype html>
<html lang="fr">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Supprimer votre compte · Lintel</title>
    <link rel="icon" href="/favicon.png" type="image/png" />
    <link rel="stylesheet" href="/pages.css" />
  </head>
  <body>
    <header>
      <h1>Supprimer votre compte</h1>
      <nav>
        <a href="/">Ouvrir Lintel</a>
        <a href="/fr/privacy">Politique de confidentialité</a>
        <a href="/delete-account" lang="en">English</a>
      </nav>
    </header>
    <main>
      <section>
        <h2>Marche à suivre</h2>
        <p>
          Vous pouvez le faire dans l’application Lintel, ou dans un navigateur
          sans rien installer.
        </p>
        <ol>
          <li>Ouvrez l’<a href="/account">écran Compte</a>.</li>
          <li>
            Si nécessaire, connectez-vous avec votre adresse e-mail, puis le
            code reçu.
          </li>
          <li>
            Choisissez
            <strong>Supprimer le compte et les données en ligne</strong>, puis
            confirmez.
          </li>
        </ol>
      </section>
      <section>
        <h2>Ce qui est supprimé</h2>
        <p>
          Votre adresse e-mail, vos projets et leurs images sont aussitôt
          effacés du serveur, et tous les appareils sont déconnectés. Cette
          action est définitive.
        </p>
      </section>
      <section>
        <h2>Ce qui reste</h2>
        <ul>
          <li>
            Vos projets restent sur vos appareils. Avant la suppression, Lintel
            télécharge ceux qui manquent sur l’appareil utilisé. Sur un appareil
            partagé, supprimez-les ensuite de la liste des projets.
          </li>
          <li>
            Les sauvegardes antérieures du serveur et son journal de requêtes
            subsistent jusqu’à ce que son exploitant les efface.
          </li>
        </ul>
      </section>
      <section>
        <h2>Supprimer un seul projet</h2>
        <p>
          Pour garder votre compte, ouvrez le menu du projet dans la liste et
          choisissez <strong>Supprimer</strong>. À la prochaine synchronisation,
          il est retiré du serveur et de vos autres appareils. Ses images
          quittent le serveur 30 jours plus tard.
        </p>
      </section>
    </main>
  </body>
</html>
