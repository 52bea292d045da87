import { paymentPage } from '@/db/reads/rentals';
import { alertOfInstalment } from '@/domain/rentals/contracts';
import type { AlertSource } from '@/features/alerts';
import { joinDetails } from '@/i18n/format';

const MOST_AHEAD = 200;

/** A renter's name stays out of them, since they show on a locked screen. */
export const paymentAlerts: AlertSource = async (db, { format: { t, money, day, today }, hour }) =>
  (await paymentPage(db, { state: 'due', today, limit: MOST_AHEAD, withArchived: false })).map((payment) => ({
    ...alertOfInstalment(payment, hour),
    path: `/rentals/${payment.contractId}`,
    words: () => ({
      title: joinDetails(t('rental.paymentAlert'), payment.vehicleName),
      body: joinDetails(money(payment.amount), t('reminder.dueOn', { date: day(payment.dueDate) })),
    }),
  }));
