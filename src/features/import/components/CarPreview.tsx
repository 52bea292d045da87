import { Footnote } from '@/components/display/Footnote';
import { NoticeBox } from '@/components/display/NoticeBox';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { LinkRow } from '@/components/lists/LinkRow';
import { askChoice } from '@/components/overlay/askChoice';
import type { Target } from '@/domain/import/plannedVehicle';
import { FUELS } from '@/domain/records/vocabulary';
import { joinDetails } from '@/i18n/format';
import { useVehicles } from '@/store/queries/useVehicles';
import { useFormat } from '@/store/selectors';

import type { DraftProps } from '../importDraft';
import { PlannedFigures } from './PlannedFigures';

/** One car of the file: where it goes, and what it brings. */
export function CarPreview({ draft, onChange, index }: DraftProps & { index: number }) {
  const { t } = useFormat();
  const vehicles = useVehicles() ?? [];
  const { plan, choices, summaries } = draft;
  const source = plan.cars[index];
  if (!source) return null;
  const { car, entries, target, isUnplaced } = source;
  // Cars that go to one vehicle share a plan, which is shown under the first of them.
  const planAt = plan.vehicles.findIndex((each) => each.car === car);
  const [vehiclePlan, summary] = [plan.vehicles[planAt], summaries[planAt]];

  const retarget = (change: Partial<Target>) => {
    const targets = plan.cars.map((each) =>
      each === source ? { ...target, ...change } : each.isUnplaced ? undefined : each.target,
    );
    onChange({ choices: { ...choices, targets } });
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
  const place = isUnplaced ? undefined : (target.vehicleId ?? (target.archived ? 'archived' : 'new'));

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
  const isFuelOpen = !isUnplaced && !target.vehicleId && (fills.length === 0 || fills.some(({ fuel }) => !fuel));

  return (
    <>
      <SectionHeading title={joinDetails(car.name, car.plate) || t('field.vehicle')} />
      {isUnplaced && <NoticeBox text={t('import.question.vehicle')} />}
      <LinkRow
        label={t('import.goesTo')}
        value={places.find(({ value }) => value === place)?.label ?? t('import.choose')}
        onPress={pickPlace}
      />
      {place === 'archived' && <Footnote>{t('import.archivedHint')}</Footnote>}
      {isFuelOpen && <LinkRow label={t('vehicle.fuelType')} value={t(`fuel.${target.fuel}`)} onPress={pickFuel} />}
      {vehiclePlan && summary && (
        <PlannedFigures summary={summary} plan={vehiclePlan} source={source} currency={plan.currency} />
      )}
    </>
  );
}
