import { PASS_SCORE } from '@packaging-tracker/rules/academy/quiz';
import { useTranslation } from 'react-i18next';

import { useCertificates } from '../../hooks/useAcademy';
import { Hero, LastSynced, Notice, QueryView, Screen } from '../common';
import CertificateCard from './CertificateCard';

const Certificates = () => {
  const { t } = useTranslation('academy');
  const query = useCertificates();
  const empty = (
    <Notice
      icon="certificate-outline"
      title={t('certificates.empty')}
      message={t('certificates.howToEarn', { score: PASS_SCORE })}
    />
  );
  return (
    <Screen header={<Hero back title={t('certificates.title')} />} onRefresh={query.refetch}>
      <QueryView query={query} empty={empty}>
        {(certificates) =>
          certificates.map((certificate) => (
            <CertificateCard
              key={certificate.id}
              certificate={certificate}
              heading={certificate.title}
            />
          ))
        }
      </QueryView>
      <LastSynced query={query} />
    </Screen>
  );
};

export default Certificates;
