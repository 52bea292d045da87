import { useLocalSearchParams } from 'expo-router';

import { leaveWithMessage } from '@/components/actions/tryAction';
import { Footnote } from '@/components/display/Footnote';
import { FormPage } from '@/components/form/FormPage';
import { MoneyField } from '@/components/form/MoneyField';
import { useEntryForm } from '@/components/form/useEntryForm';
import { MissingPage } from '@/components/layout/MissingPage';
import { setYearlyBudget } from '@/db/commands/budgets';
import type { Db } from '@/db/connection';
import { yearlyBudget } from '@/db/reads/budgets';
import { totalCost } from '@/db/reads/totals';
import { rowById } from '@/db/rows';
import { type Day, monthOf, shiftMonth } from '@/domain/measures/calendar';
import { fromCents } from '@/domain/measures/units';
import { DeleteButton, useFirstAnswer } from '@/features/entries/deferred';
import { writeLog } from '@/store/profile/currentProfile';
import { useLog } from '@/store/queries/useLog';
import { useFormat } from '@/store/selectors';

async function budgetFacts(db: Db, { vehicleId, today }: { vehicleId: string | null; today: Day }) {
  const vehicle = vehicleId ? await rowById(db, 'vehicle', vehicleId) : null;
  if (vehicleId && !vehicle) return null;
  const [from, to] = [shiftMonth(monthOf(today), -12), shiftMonth(monthOf(today), -1)];
  return {
    vehicle,
    saved: await yearlyBudget(db, vehicleId),
    lastYear: (await totalCost(db, { vehicleId, from, to })).amount,
  };
}

function BudgetForm({ vehicle, saved, lastYear }: NonNullable<Awaited<ReturnType<typeof budgetFacts>>>) {
  const { t, typed, roundMoney } = useFormat();
  const vehicleId = vehicle?.id ?? null;
  const form = useEntryForm({
    defaults: { amount: typed(saved && fromCents(saved), saved && saved % 100 ? 2 : 0) },
    read: (input) => ({ amount: input.cents('amount', { required: true }) }),
    // An untouched form must not write over what another device has set since it opened.
    save: async ({ amount }) => (amount === saved ? null : writeLog((tx) => setYearlyBudget(tx, vehicleId, amount))),
    onSaved: () => leaveWithMessage(t('common.saved')),
  });

  return (
    <FormPage
      form={form}
      title={t(saved === null ? 'budget.set' : 'budget.change')}
      actions={saved !== null && <DeleteButton remove={(tx) => setYearlyBudget(tx, vehicleId, null)} form={form} />}
    >
      <MoneyField
        control={form.control}
        name="amount"
        label={t('budget.amount')}
        hint={lastYear > 0 ? t('budget.lastYear', { amount: roundMoney(lastYear) }) : undefined}
        autoFocus
        onDone={form.submit}
      />
      <Footnote className="pt-4">{vehicle ? t('budget.forOne', { name: vehicle.name }) : t('budget.forAll')}</Footnote>
    </FormPage>
  );
}

export function BudgetEditorScreen() {
  const { vehicleId = null } = useLocalSearchParams<{ vehicleId?: string }>();
  const facts = useFirstAnswer(useLog(budgetFacts, { vehicleId, today: useFormat().today }));
  return facts ? <BudgetForm {...facts} /> : <MissingPage record={facts} />;
}
