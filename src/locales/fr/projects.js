export default {
  tagline: 'Plan, 3D et devis',
  count_one: '{{count}} projet',
  count_other: '{{count}} projets',
  account: 'Compte',
  search: 'Rechercher un projet',
  noMatch: 'Aucun projet ne porte ce nom.',
  empty: {
    title: 'Aucun projet pour l’instant',
    message:
      'Dessinez une maison ou importez son plan, visitez-la en 3D et découvrez son coût de construction. Même hors ligne.',
    action: 'Commencer',
  },
  loadFailed: {
    title: 'Vos projets n’ont pas pu être chargés',
    message:
      'Lintel ne peut pas lire son stockage sur cet appareil. Rien n’a été modifié.',
  },
  kinds: { plan: 'Plan', quick: 'Estimation rapide' },
  syncStates: {
    local: 'local',
    pending: 'en attente',
    synced: 'synchronisé',
    conflict: 'conflit',
  },
  edited: 'Modifié le {{date}}',
  menu: 'Options du projet {{name}}',
  renameTitle: 'Renommer le projet',
  duplicate: 'Dupliquer',
  export: 'Exporter',
  showIn: {
    metric: 'Afficher en mètres',
    imperial: 'Afficher en pieds et pouces',
  },
  copySuffix: '(copie)',
  deleted: 'Projet « {{name}} » supprimé',
  newProject: 'Nouveau projet',
  starts: {
    template: {
      title: 'Modèle',
      hint: 'Adaptez une maison déjà dessinée',
      sheetTitle: 'Partir d’un modèle',
    },
    blank: {
      title: 'Plan vierge',
      hint: 'Dessinez le vôtre sur une feuille blanche',
      sheetTitle: 'Commencer un plan vierge',
    },
    import: {
      title: 'J’ai déjà un plan',
      hint: 'Importez une photo, un scan ou un PDF',
      sheetTitle: 'Importer votre plan',
    },
    quick: {
      title: 'Estimation rapide',
      hint: 'Listez les pièces, sans rien dessiner',
      sheetTitle: 'Commencer une estimation rapide',
    },
  },
  name: 'Nom du projet',
  namePlaceholder: 'Ex. : Maison familiale',
  currency: 'Devise du lieu de construction',
  create: 'Créer le projet',
  open: {
    showProjects: 'Retour aux projets',
    missing: {
      title: 'Projet introuvable',
      message:
        'Il a été supprimé, ou il se trouve sur un autre appareil et n’a pas été synchronisé avec celui-ci.',
    },
    newerFormat: {
      title: 'Mettez Lintel à jour',
      message: '$t(common:refusals.newerFormat)',
    },
    failed: {
      title: 'Ce projet n’a pas pu être ouvert',
      message: '$t(projects:loadFailed.message)',
    },
  },
};
