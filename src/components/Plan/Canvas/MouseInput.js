/** Phones have no wheel or hover. MouseInput.web.js handles them in browsers. */
const MouseInput = ({ children }) => children;

export default MouseInput;
