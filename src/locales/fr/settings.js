export default {
  title: 'Réglages',
  language: 'Langue',
  languageName: 'Français',
  languageHint:
    'Les devis et les documents exportés utilisent aussi cette langue.',
  newProjects: 'Nouveaux projets',
  defaultCurrency: 'Devise par défaut',
  newProjectsHint: 'Les projets existants gardent leur devise et leurs unités.',
  beforeYouBuild: 'Avant de construire',
};
