import { Text } from 'react-native';

import { hasUrdu } from '#rules/text';

const LATIN_RUN = /([A-Za-z\d](?:[ -~\u00A0]*[A-Za-z\d])?)/;

/** Text that may be Urdu, with its digits and English words set in `latinFont`. */
export default function MixedText({ latinFont, children, ...props }) {
  const text = String(children);
  if (!hasUrdu(text)) return <Text {...props}>{text}</Text>;

  const runs = text.split(LATIN_RUN).map((run, position) => {
    const isLatin = position % 2 === 1;
    return isLatin ? (
      <Text key={position} style={{ fontFamily: latinFont }}>
        {run}
      </Text>
    ) : (
      run
    );
  });
  return <Text {...props}>{runs}</Text>;
}
