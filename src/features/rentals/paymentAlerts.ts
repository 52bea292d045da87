import { unpaidAmounts } from '@/db/reads/rentalLists';
import { alertOfAmountDue } from '@/domain/rentals/ledger';
import type { AlertSource } from '@/features/alerts';
import { joinDetails } from '@/i18n/format';

const MOST_AHEAD = 200;

/** A renter's name stays out of them, since they show on a locked screen. */
export const paymentAlerts: AlertSource = async (db, { format: { t, money, day, today }, hour }) =>
  (await unpaidAmounts(db, { today, withArchived: false }))
    // The charges fall due while the host is settling up.
    .filter(({ state, id, contractId }) => state === 'due' && id !== contractId)
    .slice(0, MOST_AHEAD)
    .map((due) => ({
      ...alertOfAmountDue(due, hour),
      path: `/rentals/${due.contractId}`,
      words: () => ({
        title: joinDetails(t('rental.paymentAlert'), due.vehicleName),
        body: joinDetails(money(due.open), t('reminder.dueOn', { date: day(due.dueDate) })),
      }),
    }));
