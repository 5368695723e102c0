import AppText from './AppText.js';

const FieldLabel = ({ children }) => (
  <AppText variant="strong" color="fieldLabel">
    {children}
  </AppText>
);

export default FieldLabel;
