import { AppText } from '../Common/index.js';

/** Small secondary text. */
const Note = textProps => (
  <AppText variant="caption" color="textSecondary" {...textProps} />
);

export default Note;
