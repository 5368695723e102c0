/** Phones have no arrow keys; KeyboardHandles.web.js handles them in browsers. */
const KeyboardHandles = () => null;

export default KeyboardHandles;
