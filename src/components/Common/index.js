export { default as AppText } from './AppText.js';
export { default as Badge } from './Badge.js';
export { default as Banner } from './Banner.js';
export { default as Button } from './Button.js';
export { default as ButtonRow } from './ButtonRow.js';
export { default as Card } from './Card.js';
export { default as CheckboxRow } from './CheckboxRow.js';
export { default as Chip } from './Chip.js';
export { default as ChipGroup } from './ChipGroup.js';
export { default as CurrencyField } from './CurrencyField.js';
export { default as Dialog } from './Dialog.js';
export { default as FieldLabel } from './FieldLabel.js';
export { default as FloatingButton } from './FloatingButton.js';
export { default as FormSheet } from './FormSheet.js';
export { default as Icon } from './Icon.js';
export { default as IconButton } from './IconButton.js';
export { default as ListRow } from './ListRow.js';
export { default as LoadingState } from './LoadingState.js';
export { default as MessageState } from './MessageState.js';
export { default as ModalLayer } from './ModalLayer.js';
export { default as PinnedBar } from './PinnedBar.js';
export { default as ProgressBar } from './ProgressBar.js';
export { default as RowGroup } from './RowGroup.js';
export { default as Screen } from './Screen.js';
export { default as ScreenHeader } from './ScreenHeader.js';
export {
  default as ScreenScroll,
  useContentColumnProps,
} from './ScreenScroll.js';
export { default as SearchBar } from './SearchBar.js';
export { default as SectionTitle } from './SectionTitle.js';
export { default as Segments } from './Segments.js';
export { default as SelectField } from './SelectField.js';
export { default as Sheet, BOTTOM_SHEET_PROPS } from './Sheet.js';
export { default as StatTile } from './StatTile.js';
export { default as SwitchRow } from './SwitchRow.js';
export { default as TextField } from './TextField.js';
export { default as Touchable } from './Touchable.js';
export { default as UnitSystemField } from './UnitSystemField.js';
