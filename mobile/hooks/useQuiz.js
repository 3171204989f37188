import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { academy } from '../services/api/academy';
import { ACADEMY_KEYS } from './useAcademy';
import { useServerAction } from './useServerData';

const BLANK = { answers: {} };

/** One sitting of a course's quiz, a question at a time. `result` is set once it has been scored. */
export function useQuiz({ id: courseId, questions }) {
  const [step, setStep] = useState(0);
  const [sheet, setSheet] = useState(BLANK);
  const scoring = useServerAction(academy.submitQuiz, { reloads: ACADEMY_KEYS });
  const question = questions[step];

  return {
    step,
    question,
    answers: sheet.answers,
    result: scoring.data,
    error: scoring.error,
    busy: scoring.isPending,
    goTo: setStep,
    // The id changes only with the answers, so sending them again after a lost reply counts once.
    choose(optionId) {
      if (sheet.answers[question.id] === optionId) return;
      setSheet({ id: randomUUID(), answers: { ...sheet.answers, [question.id]: optionId } });
    },
    submit: () => scoring.mutate({ ...sheet, courseId }),
    restart() {
      scoring.reset();
      setSheet(BLANK);
      setStep(0);
    },
  };
}
