export default {
  tagline: 'Plan it, see it, price it',
  count_one: '{{count}} project',
  count_other: '{{count}} projects',
  account: 'Account',
  search: 'Search projects',
  noMatch: 'No project has that name.',
  empty: {
    title: 'No projects yet',
    message:
      'Draw a house or import its plan, see it in 3D and find out what it costs to build. No connection needed.',
    action: 'Get started',
  },
  loadFailed: {
    title: 'Your projects could not be loaded',
    message:
      'Lintel cannot read its storage on this device. Nothing has been changed.',
  },
  kinds: { plan: 'Plan', quick: 'Quick estimate' },
  syncStates: {
    local: 'local',
    pending: 'pending',
    synced: 'synced',
    conflict: 'conflict',
  },
  edited: 'Edited {{date}}',
  menu: 'Options for {{name}}',
  renameTitle: 'Rename project',
  duplicate: 'Duplicate',
  export: 'Export',
  showIn: { metric: 'Show in metres', imperial: 'Show in feet and inches' },
  copySuffix: '(copy)',
  deleted: '“{{name}}” deleted',
  newProject: 'New project',
  starts: {
    template: {
      title: 'Template',
      hint: 'Adapt a ready-made house',
      sheetTitle: 'Start from a template',
    },
    blank: {
      title: 'Blank plan',
      hint: 'Draw your own from an empty sheet',
      sheetTitle: 'Start a blank plan',
    },
    import: {
      title: 'I already have a plan',
      hint: 'Import a photo, a scan or a PDF',
      sheetTitle: 'Import your plan',
    },
    quick: {
      title: 'Quick estimate',
      hint: 'List the rooms, with nothing to draw',
      sheetTitle: 'Start a quick estimate',
    },
  },
  name: 'Project name',
  namePlaceholder: 'e.g. Our family house',
  currency: 'Currency where you build',
  create: 'Create project',
  open: {
    showProjects: 'Back to projects',
    missing: {
      title: 'This project is not here',
      message:
        'It was deleted, or it is on another device and has not been synced to this one.',
    },
    newerFormat: {
      title: 'Update Lintel',
      message: '$t(common:refusals.newerFormat)',
    },
    failed: {
      title: 'This project could not be opened',
      message: '$t(projects:loadFailed.message)',
    },
  },
};
