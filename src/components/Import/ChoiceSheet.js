import { ListRow, RowGroup, Sheet } from '../Common/index.js';

/** A sheet of `choices`, which are props of a `ListRow`. Choosing one closes it. */
const ChoiceSheet = ({ title, choices, onClose, children }) => (
  <Sheet title={title} onClose={onClose}>
    <RowGroup>
      {choices.map(({ onPress, ...rowProps }) => (
        <ListRow
          key={rowProps.title}
          trailing={null}
          onPress={() => {
            onClose();
            onPress();
          }}
          {...rowProps}
        />
      ))}
    </RowGroup>
    {children}
  </Sheet>
);

export default ChoiceSheet;
