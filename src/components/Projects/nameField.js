import { MAX_NAME_LENGTH } from '../../constants/limits.js';

export const createNameField = value => ({
  type: 'text',
  value,
  isRequired: true,
  maxLength: MAX_NAME_LENGTH,
});
