import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { evidenceWording } from './wording';

export const useEvidenceWording = () => evidenceWording(useTranslation().t, useFormat());
