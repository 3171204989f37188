import { LANGUAGE_NAMES } from '@packaging-tracker/rules/languages';
import { useTranslation } from 'react-i18next';

import { Card, Chip, Column, IconTile, Meter, Row, Text } from '../ui';

const LOOKS = {
  fundamentals: { icon: 'book-open-page-variant-outline', tone: 'success' },
  substances: { icon: 'flask-outline', tone: 'violet' },
  recyclability: { icon: 'recycle', tone: 'success' },
  'recycled-content': { icon: 'bottle-soda-classic-outline', tone: 'info' },
  'minimisation-reuse': { icon: 'arrow-collapse-all', tone: 'warning' },
  labelling: { icon: 'qrcode', tone: 'violet' },
  conformity: { icon: 'file-sign', tone: 'info' },
  epr: { icon: 'scale-balance', tone: 'warning' },
};

/** The lessons and the quiz each count as one step. */
const CourseProgress = ({ course: { lessons, passed, bestScore } }) => {
  const { t } = useTranslation('academy');
  const read = lessons.filter((lesson) => lesson.read).length;
  const label = passed
    ? t('course.passedWith', { score: bestScore })
    : t('course.lessonsRead', { read, count: lessons.length });
  return (
    <Column gap="xs">
      <Meter value={passed ? 1 : read / (lessons.length + 1)} label={label} />
      <Text variant="caption" color="secondary">
        {label}
      </Text>
    </Column>
  );
};

const CourseCard = ({ course, price, ...props }) => {
  const { t } = useTranslation('academy');
  const access = course.owned
    ? { tone: 'success', icon: 'check', label: t(course.free ? 'course.free' : 'course.owned') }
    : { tone: 'warning', icon: 'lock-outline', label: price ?? t('course.locked') };
  return (
    <Card {...props}>
      <Row gap="md">
        <IconTile icon="school-outline" size={48} {...LOOKS[course.id]} />
        <Column gap="xs" grow>
          <Text variant="label">{course.title}</Text>
          <Row gap="xs" wrap>
            <Chip {...access} />
            <Chip icon="translate" label={LANGUAGE_NAMES[course.language]} />
          </Row>
        </Column>
      </Row>
      {course.owned && <CourseProgress course={course} />}
    </Card>
  );
};

export default CourseCard;
