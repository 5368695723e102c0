/** Phones point with a finger; KeyboardCursor.web.js adds a cursor for the keyboard. */
const KeyboardCursor = () => null;

export default KeyboardCursor;
