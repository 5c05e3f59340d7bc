import { useCallback, useState } from 'react';

/** `await ask({ title, message, yes })` gives true or false. Hand `question` to a QuestionSheet. */
export default function useQuestion() {
  const [question, setQuestion] = useState(null);

  const ask = useCallback(
    (wording) =>
      new Promise((resolve) => {
        function answer(isYes) {
          setQuestion(null);
          resolve(isYes);
        }
        setQuestion({ ...wording, answer });
      }),
    [],
  );

  return { ask, question };
}
