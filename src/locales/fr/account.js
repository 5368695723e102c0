export default {
  title: 'Compte',
  noServer: {
    title: 'Synchronisation indisponible',
    message:
      'Cette version de Lintel a été créée sans adresse de serveur. Tout le reste fonctionne, et vos projets restent sur cet appareil.',
  },
  signIn: {
    title: 'Vos projets sur tous vos appareils',
    message:
      'Connectez-vous pour enregistrer les projets de cet appareil dans votre compte et les ouvrir sur un autre téléphone ou sur le web.',
    expiredTitle: 'Reconnectez-vous',
    expiredMessage:
      'Votre session a pris fin : la synchronisation est désactivée. Vos projets et vos modifications sont conservés sur cet appareil.',
    email: 'E-mail',
    emailPlaceholder: 'nom@example.com',
    emailHint: 'Pas de mot de passe : vous recevez un code à 6 chiffres.',
    sendCode: 'Envoyer le code',
    hasCode: 'J’ai déjà un code',
    optional: 'Le compte est facultatif. Tout le reste fonctionne sans lui.',
  },
  code: {
    title: 'Ouvrez votre messagerie',
    message:
      'Saisissez le code envoyé à {{email}}. Il est valable {{minutes}} minutes. S’il n’arrive pas, regardez dans vos courriers indésirables.',
    label: 'Code à 6 chiffres',
    submit: 'Se connecter',
    incomplete: 'Saisissez les 6 chiffres.',
    resend: 'Renvoyer un code',
    resendIn: 'Nouveau code dans {{time}}',
    resent: 'Un nouveau code a été envoyé.',
    changeEmail: 'Changer d’adresse',
  },
  lockout: {
    title: 'Trop de codes erronés',
    message:
      'La connexion est bloquée pour {{email}}. Les appareils déjà connectés continuent de fonctionner.',
    countdown: 'Réessayez dans {{time}}',
    ended: 'Vous pouvez réessayer, avec un nouveau code.',
  },
  sync: {
    title: 'Synchronisation',
    on: 'Synchro activée',
    onHint: 'Les modifications sont enregistrées dans votre compte.',
    off: 'Synchro désactivée',
    offHint: 'Les modifications restent sur cet appareil.',
    lastSync: 'Dernière synchronisation',
    never: 'Pas encore',
    now: 'Synchroniser maintenant',
    waiting: 'En attente',
    projectCount_one: '{{count}} projet',
    projectCount_other: '{{count}} projets',
    imageCount_one: '{{count}} image',
    imageCount_other: '{{count}} images',
  },
  states: {
    off: 'Non synchronisé',
    syncing: 'Synchronisation…',
    offline: 'Hors ligne',
    failed: 'Nouvel essai à venir',
    incomplete: 'Tout n’est pas synchronisé',
    waiting: 'Modifications en attente',
    current: 'À jour',
  },
  problems: {
    tooLarge:
      '« {{name}} » n’est pas synchronisé : un projet ne peut pas dépasser 5 Mo.',
    accountFull:
      '« {{name}} » n’est pas synchronisé : votre compte a atteint ses 500 Mo. Supprimez des projets ou des captures 3D inutiles, puis touchez Synchroniser maintenant.',
    refused:
      'Le serveur n’a pas accepté « {{name}} ». Il est conservé sur cet appareil.',
    invalid:
      'La version de « {{name}} » enregistrée dans votre compte est illisible. Elle n’a pas été chargée sur cet appareil.',
    imageAccountFull:
      'Certaines images ne sont pas synchronisées : votre compte a atteint ses 500 Mo. Supprimez des projets ou des captures 3D inutiles, puis touchez Synchroniser maintenant.',
    imageRefused:
      'Le serveur n’a pas accepté certaines images. Elles sont conservées sur cet appareil.',
  },
  notices: {
    expired:
      'La synchronisation est désactivée. Reconnectez-vous pour la reprendre.',
    problems: 'Une partie de votre travail n’est pas synchronisée.',
    details: 'Détails',
    conflict:
      'Un projet a été modifié à un endroit, puis modifié ou supprimé ailleurs. La première version est conservée, marquée « conflit ». Vérifiez-la, puis renommez-la ou supprimez-la.',
    conflictCopy:
      'Modifié à deux endroits. L’autre version est conservée sous « {{name}} ».',
    openCopy: 'Ouvrir',
    updateApp: 'Mettez Lintel à jour',
  },
  otherAccount: {
    message_one:
      '{{count}} projet de cet appareil vient d’un autre compte et n’est pas synchronisé avec le vôtre.',
    message_other:
      '{{count}} projets de cet appareil viennent d’un autre compte et ne sont pas synchronisés avec le vôtre.',
    action: 'Voir',
    title: 'Ajouter à votre compte ?',
    hint: 'Les projets cochés seront enregistrés dans le compte {{email}}.',
  },
  signOut: {
    action: 'Se déconnecter',
    title: 'Se déconnecter ?',
    message:
      'Vos projets restent sur cet appareil, où toute personne qui l’utilise peut les ouvrir.',
    pending:
      'Certaines modifications ne sont pas encore synchronisées. Elles seront envoyées à votre prochaine connexion sur cet appareil.',
  },
  delete: {
    action: 'Supprimer le compte et les données en ligne',
    title: 'Supprimer votre compte ?',
    message:
      'Le compte {{email}}, ses projets et ses images seront définitivement effacés du serveur, et tous les appareils seront déconnectés. Vos projets sont d’abord téléchargés et restent sur cet appareil.',
    confirm: 'Supprimer le compte',
    failed: 'La suppression n’a pas abouti. {{cause}}',
    unreadable:
      'Certains projets n’ont pas pu être téléchargés. Confirmez à nouveau pour supprimer le compte malgré tout.',
    done: 'Compte supprimé. Vos projets sont toujours sur cet appareil.',
  },
  pages: {
    title: 'Vos données',
    privacy: 'Politique de confidentialité',
    'delete-account': 'Comment supprimer un compte',
  },
  errors: {
    invalidEmail: 'Saisissez une adresse e-mail, par exemple nom@example.com.',
    wrongCode_one: 'Ce code est erroné ou a expiré. Il reste {{count}} essai.',
    wrongCode_other:
      'Ce code est erroné ou a expiré. Il reste {{count}} essais.',
    rateLimited_one: 'Trop de demandes. Réessayez dans {{count}} minute.',
    rateLimited_other: 'Trop de demandes. Réessayez dans {{count}} minutes.',
    mailFailed:
      'L’e-mail n’a pas pu être envoyé. Vérifiez l’adresse ou réessayez plus tard.',
    unauthorized: 'Votre session a pris fin. Reconnectez-vous.',
    unreachable:
      'Le serveur est injoignable. Vérifiez votre connexion. Vos projets sont conservés sur cet appareil.',
    serverError:
      'Le serveur rencontre un problème. Réessayez plus tard. Vos projets sont conservés sur cet appareil.',
  },
  mail: {
    subject: '{{code}} est votre code de connexion Lintel',
    text: 'Saisissez ce code dans Lintel pour vous connecter :\n\n{{code}}\n\nIl ne sert qu’une fois et reste valable {{minutes}} minutes. Ne le communiquez à personne.\n\nSi vous ne l’avez pas demandé, vous pouvez ignorer cet e-mail.\n',
  },
};
