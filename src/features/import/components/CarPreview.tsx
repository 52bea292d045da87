import { Footnote } from '@/components/display/Footnote';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { EntryRow } from '@/components/lists/EntryRow';
import { LinkRow } from '@/components/lists/LinkRow';
import { askChoice } from '@/components/overlay/askChoice';
import type { CarPlan, VehiclePlan } from '@/db/reads/importPlan';
import { summaryOf, type Target } from '@/domain/import/plannedVehicle';
import { quantityUnitOf } from '@/domain/measures/units';
import { FUELS } from '@/domain/records/vocabulary';
import { createFormat, joinDetails } from '@/i18n/format';
import { useVehicles } from '@/store/queries/useVehicles';
import { useFormat } from '@/store/selectors';

import type { DraftProps } from '../importDraft';

function Summary({ plan, source, currency }: { plan: VehiclePlan; source: CarPlan; currency: string }) {
  const { t, day, number, money } = createFormat({ ...useFormat(), currency });
  const { days, kinds } = summaryOf(plan.records);
  const measures = new Set<ReturnType<typeof quantityUnitOf>>();
  for (const entry of source.entries)
    if (entry.kind === 'fill') measures.add(quantityUnitOf(entry.fuel ?? plan.vehicle.fuel, entry.volumeUnit));
  const { distanceUnit } = source.car;
  const { purchase } = plan;
  return (
    <>
      {kinds.map(
        ({ kind, count, amount }) =>
          count > 0 && (
            <EntryRow
              key={kind}
              title={t(`import.count.${kind}`, { count, figure: number(count) })}
              figure={amount === null ? undefined : money(amount)}
              lined
            />
          ),
      )}
      {purchase && (
        <EntryRow
          title={t('vehicle.purchasePrice')}
          figure={purchase.purchasePrice ? money(purchase.purchasePrice) : undefined}
          lined
        />
      )}
      <Footnote>
        {joinDetails(
          days && `${day(days.from)} – ${day(days.to)}`,
          distanceUnit && t(`settings.distance.${distanceUnit}`),
          ...[...measures].map((unit) =>
            unit === 'kWh' || unit === 'kg' ? t(`unit.${unit}`) : t(`settings.volume.${unit}`),
          ),
        )}
      </Footnote>
    </>
  );
}

/** One car of the file: where it goes, and what it brings. */
export function CarPreview({ draft, onChange, index }: DraftProps & { index: number }) {
  const { t } = useFormat();
  const vehicles = useVehicles() ?? [];
  const { plan, choices } = draft;
  const source = plan.cars[index];
  if (!source) return null;
  const { car, entries, target } = source;
  // Cars that go to one vehicle share a plan, which is shown under the first of them.
  const vehiclePlan = plan.vehicles.find((each) => each.car === car);

  const retarget = (change: Partial<Target>) => {
    const targets = plan.cars.map((each) => (each === source ? { ...target, ...change } : each.target));
    onChange({ ...draft, choices: { ...choices, targets } });
  };
  const places = [
    { value: 'new', label: t('import.newVehicle'), vehicleId: null, archived: false },
    {
      value: 'archived',
      label: t('import.newArchived'),
      detail: t('import.archivedHint'),
      vehicleId: null,
      archived: true,
    },
    ...vehicles
      .filter(({ id, archived }) => !archived || id === target.vehicleId)
      .map(({ id, name, plate }) => ({ value: id, label: name, detail: plate, vehicleId: id, archived: false })),
  ];
  const place = target.vehicleId ?? (target.archived ? 'archived' : 'new');

  async function pickPlace() {
    const picked = await askChoice(t('import.goesTo'), places, { value: place });
    const chosen = places.find(({ value }) => value === picked?.value);
    if (chosen) retarget({ vehicleId: chosen.vehicleId, archived: chosen.archived });
  }
  async function pickFuel() {
    const fuels = FUELS.map((value) => ({ value, label: t(`fuel.${value}`) }));
    const picked = await askChoice(t('vehicle.fuelType'), fuels, { value: target.fuel });
    if (picked) retarget({ fuel: picked.value });
  }
  const fills = entries.filter((entry) => entry.kind === 'fill');
  const isFuelOpen = !target.vehicleId && (fills.length === 0 || fills.some(({ fuel }) => !fuel));

  return (
    <>
      <SectionHeading title={joinDetails(car.name, car.plate) || t('field.vehicle')} />
      <LinkRow
        label={t('import.goesTo')}
        value={places.find(({ value }) => value === place)?.label}
        onPress={pickPlace}
      />
      {place === 'archived' && <Footnote>{t('import.archivedHint')}</Footnote>}
      {isFuelOpen && <LinkRow label={t('vehicle.fuelType')} value={t(`fuel.${target.fuel}`)} onPress={pickFuel} />}
      {vehiclePlan && <Summary plan={vehiclePlan} source={source} currency={plan.currency} />}
    </>
  );
}
