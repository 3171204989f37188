const OPTION_IDS = ['a', 'b', 'c', 'd'];

/**
 * Reads one course file: `# title` and a summary, a `##` section for each lesson, and a last `##`
 * section with the quiz, in which each `###` heading is a question and its list the options.
 */
export function parseCourseText(markdown) {
  const [introduction, ...sections] = markdown.replace(/^# /, '').split(/^## /m).map(splitHeading);
  const quiz = sections.pop();
  return {
    title: introduction.heading,
    summary: introduction.body,
    lessons: sections.map(({ heading, body }) => ({ title: heading, bodyMarkdown: body })),
    questions: quiz.body.split(/^### /m).slice(1).map(splitHeading).map(toQuestion),
  };
}

function splitHeading(section) {
  const [heading, ...lines] = section.split(/\r?\n/);
  return { heading, body: lines.join('\n').trim() };
}

function toQuestion({ heading, body }) {
  const options = body.split(/^- /m).slice(1);
  return {
    text: heading,
    options: options.map((text, index) => ({ id: OPTION_IDS[index], text: text.trim() })),
  };
}
