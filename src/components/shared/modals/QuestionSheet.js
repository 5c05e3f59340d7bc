import Sheet from './Sheet';

/**
 * Asks before a step is taken. `question` comes from useQuestion, and is null
 * until one is asked.
 */
export default function QuestionSheet({ question }) {
  return question && <Sheet question={question} />;
}
