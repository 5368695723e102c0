<!doctype html>
<html lang="fr">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Politique de confidentialité · Lintel</title>
    <link rel="icon" href="/favicon.png" type="image/png" />
    <link rel="stylesheet" href="/pages.css" />
  </head>
  <body>
    <header>
      <h1>Politique de confidentialité</h1>
      <nav>
        <a href="/">Ouvrir Lintel</a>
        <a href="/fr/delete-account">Supprimer votre compte</a>
        <a href="/privacy" lang="en">English</a>
      </nav>
    </header>
    <main>
      <section>
        <h2>Sans compte</h2>
        <p>
          Vos plans, photos, prix et estimations restent sur votre appareil. La
          lecture d’un plan photographié, la vue 3D et le PDF y sont calculés.
          Lintel ne contient ni publicité, ni mesure d’audience, ni traceur, et
          ne dépose aucun cookie.
        </p>
        <p>
          L’appareil photo et vos photos ne sont utilisés que lorsque vous
          choisissez d’importer un plan.
        </p>
      </section>
      <section>
        <h2>Avec un compte</h2>
        <p>
          Le compte est facultatif. Il sert uniquement à synchroniser vos
          projets entre vos appareils. Pour cela, ce serveur conserve&nbsp;:
        </p>
        <ul>
          <li>votre adresse e-mail et la date de création du compte&nbsp;;</li>
          <li>
            vos projets, avec leurs images de plans importés et leurs captures
            3D&nbsp;;
          </li>
          <li>
            pour chaque appareil connecté, une empreinte de sa clé de connexion
            et la date de sa dernière utilisation.
          </li>
        </ul>
        <p>
          Les autres utilisateurs n’y ont pas accès. Les projets ne sont pas
          chiffrés de bout en bout&nbsp;: l’exploitant de ce serveur peut y
          accéder.
        </p>
      </section>
      <section>
        <h2>Connexion et sécurité</h2>
        <p>
          Votre adresse est transmise au service de messagerie de ce serveur
          pour vous envoyer votre code de connexion. Lintel n’envoie aucun autre
          e-mail.
        </p>
        <p>
          Pour empêcher de deviner un code, le serveur compte les tentatives de
          connexion sous une empreinte de l’adresse e-mail et de l’adresse IP.
          Son journal enregistre l’adresse IP, l’heure et le chemin de chaque
          requête, y compris celles qui chargent l’application web. Il ne
          contient ni adresse e-mail, ni code, ni contenu de projet.
        </p>
      </section>
      <section>
        <h2>Durées de conservation</h2>
        <ul>
          <li>
            <strong>Votre compte et vos projets&nbsp;:</strong> jusqu’à ce que
            vous les supprimiez. Un projet supprimé ne laisse qu’un repère, qui
            indique à vos autres appareils de le retirer.
          </li>
          <li>
            <strong>Une image qu’aucun projet n’utilise&nbsp;:</strong> 30
            jours.
          </li>
          <li>
            <strong>Les tentatives de connexion&nbsp;:</strong> 30 jours après
            la dernière. Un code est valable 10 minutes.
          </li>
          <li>
            <strong>Un appareil connecté&nbsp;:</strong> jusqu’à sa déconnexion
            en ligne, ou après 180 jours sans utilisation.
          </li>
        </ul>
        <p>
          L’exploitant de ce serveur fixe la durée de conservation de ses
          journaux et de ses sauvegardes.
        </p>
      </section>
      <section>
        <h2>Vos choix</h2>
        <p>
          Depuis l’écran Compte, vous pouvez désactiver la synchronisation, vous
          déconnecter ou
          <a href="/fr/delete-account">supprimer votre compte</a>. Dans tous les
          cas, vos projets restent sur votre appareil, et vous pouvez les
          exporter à tout moment.
        </p>
      </section>
    </main>
  </body>
</html>
