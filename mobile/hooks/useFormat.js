import { useTranslation } from 'react-i18next';

import { formatsFor } from '../localization/formats';

export const useFormat = () => formatsFor(useTranslation().i18n.language);
