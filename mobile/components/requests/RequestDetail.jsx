import {
  isOpen,
  lastAnswerAt,
  stateAt,
  takesAnswer,
} from '@packaging-tracker/rules/requests/states';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useFieldNames } from '../../hooks/useFieldNames';
import { useFormat } from '../../hooks/useFormat';
import { useRequest, useServerNow } from '../../hooks/useRequests';
import { routeFor } from '../../utils/targets';
import { Hero, LastSynced, QueryView, Screen } from '../common';
import { Button, Callout, Card, Column, DetailRow, Text } from '../ui';
import Answer from './Answer';
import AnswerLink from './AnswerLink';
import AskButton from './AskButton';
import CancelButton from './CancelButton';
import DeliveryProblems from './DeliveryProblems';
import RequestChips from './RequestChips';
import ResendButton from './ResendButton';
import SameAnswer from './SameAnswer';
import Timeline from './Timeline';

const Facts = ({ request, outlook }) => {
  const { t } = useTranslation('requests');
  const format = useFormat();
  const fieldNames = useFieldNames();
  const { supplierName, contactEmail, fields, dueAt, delivery, message, componentId, skuId } =
    request;
  const sku = routeFor({ targetType: 'component', targetId: componentId, skuId });
  return (
    <Card icon="email-fast-outline" title={t('request')} subtitle={outlook}>
      <DetailRow label={t('detail.supplier')} value={supplierName} />
      <DetailRow label={t('detail.contact')} value={contactEmail} />
      <DetailRow label={t('detail.askedFor')} value={fields.map(fieldNames.title).join(', ')} />
      <DetailRow label={t('detail.due')} value={format.day(dueAt)} />
      <DetailRow label={t('delivery.label')} value={t(`delivery.${delivery}`)} />
      {request.othersOpenInMail > 0 && (
        <DetailRow label={t('detail.othersOpen')} value={format.number(request.othersOpenInMail)} />
      )}
      {message ? (
        <Column gap={null}>
          <Text color="secondary">{t('detail.message')}</Text>
          <Text selectable>{message}</Text>
        </Column>
      ) : null}
      <Button
        variant="quiet"
        size="small"
        icon="package-variant-closed"
        title={t('detail.openSku')}
        onPress={() => router.push(sku)}
      />
      <Button
        variant="quiet"
        size="small"
        icon="truck-outline"
        title={t('detail.openSupplier')}
        onPress={() => router.push(`/suppliers/${request.supplierId}`)}
      />
    </Card>
  );
};

const Request = ({ request }) => {
  const { t } = useTranslation('requests');
  const format = useFormat();
  const now = useServerNow();
  const { answer, answerUrl, affectedCount, gapOpen, dueAt, componentId, skuId, supplierId } =
    request;
  const open = isOpen(stateAt(request, now));
  const waiting = takesAnswer(request, now);
  const outlook = open
    ? affectedCount > 0 && t('helps', { count: affectedCount })
    : waiting && t('detail.lateUntil', { date: format.day(lastAnswerAt(dueAt)) });
  const link = waiting && answerUrl && <AnswerLink url={answerUrl} />;
  const linkFirst = open && ['failed', 'not_configured'].includes(request.delivery);
  return (
    <>
      <RequestChips request={request} />
      {open && !gapOpen && <Callout message={t('detail.gapClosed')} />}
      {waiting && gapOpen && <DeliveryProblems request={request} />}
      {linkFirst && link}
      {request.suppliedBy && (
        <Callout tone="success" message={t(`supplied.${request.suppliedBy}`)} />
      )}
      {answer && <Answer request={request} />}
      {answer?.partCount > 1 && <SameAnswer request={request} />}
      <Facts request={request} outlook={outlook} />
      {!open && gapOpen && (
        <AskButton
          title={t('askAgain')}
          componentId={componentId}
          skuId={skuId}
          supplierId={supplierId}
        />
      )}
      {!linkFirst && link}
      <Timeline request={request} />
      {open && gapOpen && <ResendButton request={request} />}
      {open && <CancelButton request={request} />}
    </>
  );
};

const RequestDetail = ({ id }) => {
  const { t } = useTranslation('requests');
  const query = useRequest(id);
  return (
    <Screen
      header={
        <Hero back title={query.data?.partName ?? t('request')} subtitle={query.data?.partCode} />
      }
      onRefresh={query.refetch}
    >
      <LastSynced query={query} />
      <QueryView query={query}>{(request) => <Request request={request} />}</QueryView>
    </Screen>
  );
};

export default RequestDetail;
