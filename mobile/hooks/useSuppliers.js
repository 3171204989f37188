import { fold, searchWordsOf } from '@packaging-tracker/rules/search';
import { useMemo } from 'react';

import { requests } from '../services/api/requests';
import { OVERVIEW_ROUTE, suppliers } from '../services/api/suppliers';
import { keys } from '../services/keys';
import { deliverFresh, runShare } from '../services/share/deliver';
import { useRepeatableSend } from './useRepeatableSend';
import { useWorkspaceQuery } from './useServerData';

/** What a supplier's owed parts are counted as, the worst first. */
export const SUPPLIER_COUNTS = ['overdueCount', 'unaskedCount', 'reviewCount', 'waitingCount'];

export const useSuppliers = (options) =>
  useWorkspaceQuery(keys.supplierList, suppliers.list, options);

export const useSupplier = (id) => useWorkspaceQuery(keys.supplier(id), () => suppliers.detail(id));

const byWorst = (a, b) => SUPPLIER_COUNTS.reduce((order, count) => order || b[count] - a[count], 0);

/** Those whose name or address has every word of `search`: worst first, and then as they came. */
export function useFoundSuppliers(all, search) {
  const entries = useMemo(
    () =>
      all &&
      [...all].sort(byWorst).map((supplier) => ({
        supplier,
        text: fold(`${supplier.name} ${supplier.contactEmail ?? ''}`),
      })),
    [all],
  );
  return useMemo(() => {
    const words = searchWordsOf(search);
    return entries
      ?.filter(({ text }) => words.every((word) => text.includes(word)))
      .map(({ supplier }) => supplier);
  }, [entries, search]);
}

export const shareOverview = (today) =>
  runShare((run) =>
    deliverFresh(run, OVERVIEW_ROUTE, { fileName: `Suppliers_${today}.csv`, mime: 'text/csv' }),
  );

/** Gives the campaign's outcome, with `noMail` if the server sends none. */
export const useSendCampaign = () =>
  useRepeatableSend(async (body) => {
    const outcome = await requests.sendCampaign(body);
    const { supplierIds } = body;
    const open = await requests.open().catch(() => []);
    const sent = open.find(({ supplierId }) => supplierIds.includes(supplierId));
    return { ...outcome, noMail: sent?.delivery === 'not_configured' };
  });
