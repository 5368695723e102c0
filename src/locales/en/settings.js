export default {
  title: 'Settings',
  language: 'Language',
  languageName: 'English',
  languageHint: 'Estimates and exported documents use this language too.',
  newProjects: 'New projects',
  defaultCurrency: 'Default currency',
  newProjectsHint: 'Existing projects keep their own currency and units.',
  beforeYouBuild: 'Before you build',
};
