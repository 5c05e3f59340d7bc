import ListRow from '../cards/ListRow';
import RowGroup from '../cards/RowGroup';
import Icon from '../layout/Icon';
import Sheet from './Sheet';

/** Picks one of several options, each `{ value, label, detail }`, and closes. */
export default function ChoiceSheet({ title, hint, options, value, onChange, onClose }) {
  function choose(option) {
    onClose();
    onChange(option.value);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup label={hint}>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            title={option.label}
            subtitle={option.detail}
            onPress={() => choose(option)}
          >
            {option.value === value ? (
              <Icon name="checkmark-circle" size={24} tone="accent" />
            ) : (
              <Icon name="ellipse-outline" size={24} tone="muted" />
            )}
          </ListRow>
        ))}
      </RowGroup>
    </Sheet>
  );
}
