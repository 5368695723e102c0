/** The only way into the document libraries. On the web, a second importer would move them into the first load. */
export const loadExporter = () => import('./exporter.js');
