/** Phones have no key events outside a text field. KeyboardShortcuts.web.js handles them in browsers. */
const KeyboardShortcuts = () => null;

export default KeyboardShortcuts;
