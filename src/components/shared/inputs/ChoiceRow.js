import { useState } from 'react';

import ListRow from '../cards/ListRow';
import ChoiceSheet from '../modals/ChoiceSheet';

/** A row that shows the chosen option, and opens the others in a sheet. */
export default function ChoiceRow({ icon, ...choice }) {
  const [isOpen, setIsOpen] = useState(false);
  const chosen = choice.options.find((option) => option.value === choice.value);
  return (
    <>
      <ListRow
        tile={icon && { icon }}
        title={choice.title}
        subtitle={chosen.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ChoiceSheet {...choice} onClose={() => setIsOpen(false)} />}
    </>
  );
}
