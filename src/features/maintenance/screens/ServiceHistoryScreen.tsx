import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { tryAction } from '@/components/actions/tryAction';
import { Footnote } from '@/components/display/Footnote';
import { NoticeBox } from '@/components/display/NoticeBox';
import { FormPage } from '@/components/form/FormPage';
import { MissingPage } from '@/components/layout/MissingPage';
import { EntryRow } from '@/components/lists/EntryRow';
import { ToggleRow } from '@/components/lists/ToggleRow';
import { serviceHistoryOf } from '@/db/reads/serviceHistory';
import type { VehicleRow } from '@/db/schema';
import { joinDetails } from '@/i18n/format';
import { shareFile } from '@/lib/files/shareFile';
import { useLog } from '@/store/queries/useLog';
import { useVehicle } from '@/store/queries/useVehicles';
import { useFormat } from '@/store/selectors';

import { type HistoryChoices, invoiceName, type NumberedInvoice } from '../documents/historyDocument';
import { historyPdf } from '../documents/historyPdf';

function ServiceHistoryForm({ vehicle }: { vehicle: VehicleRow }) {
  const format = useFormat();
  const { t, today } = format;
  const history = useLog(serviceHistoryOf, { vehicleId: vehicle.id, today });
  const [choices, setChoices] = useState<HistoryChoices>({ withPrices: false, withNotes: true, withInvoices: true });
  const [missing, setMissing] = useState<NumberedInvoice[]>([]);
  const [busy, setBusy] = useState(false);

  async function submit() {
    setBusy(true);
    await tryAction(async () => {
      const { missing: leftOut, ...pdf } = await historyPdf(vehicle.id, choices);
      setMissing(leftOut);
      await shareFile({ ...pdf, mimeType: 'application/pdf' });
    });
    setBusy(false);
  }
  const toggle = (name: keyof HistoryChoices, hint?: string) => (
    <ToggleRow
      label={t(`serviceHistory.${name}`)}
      hint={hint}
      value={choices[name]}
      onChange={(value) => setChoices({ ...choices, [name]: value })}
    />
  );

  return (
    <FormPage
      form={{ submit, busy, failure: null }}
      title={t('serviceHistory.title')}
      submitLabel={t('serviceHistory.create')}
    >
      <EntryRow
        lined
        icon="book-outline"
        title={joinDetails(vehicle.name, vehicle.plate)}
        detail={
          history &&
          joinDetails(
            t('serviceHistory.visits', { count: history.visits.length }),
            t('job.files', { count: history.invoices.length }),
          )
        }
      />
      {history?.visits.length === 0 && <NoticeBox mood="accent" text={t('job.emptyText')} />}
      {toggle('withPrices')}
      {toggle('withNotes')}
      {toggle('withInvoices', t('serviceHistory.invoicesShowPrices'))}
      <Footnote className="py-3">{t('serviceHistory.contents')}</Footnote>
      {missing.length > 0 && (
        <NoticeBox
          mood="bad"
          text={[t('serviceHistory.missing'), ...missing.map((invoice) => invoiceName(format, invoice))].join('\n')}
        />
      )}
    </FormPage>
  );
}

export function ServiceHistoryScreen() {
  const vehicle = useVehicle(useLocalSearchParams<{ vehicleId?: string }>().vehicleId);
  return vehicle ? <ServiceHistoryForm vehicle={vehicle} /> : <MissingPage record={vehicle} />;
}
