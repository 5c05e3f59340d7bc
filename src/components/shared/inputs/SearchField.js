import Icon from '../layout/Icon';
import TextField from './TextField';

/** A search box. It is left uncontrolled, so a slow render never swallows a key. */
export default function SearchField(props) {
  return (
    <TextField
      before={<Icon name="search-outline" tone="muted" />}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      {...props}
    />
  );
}
