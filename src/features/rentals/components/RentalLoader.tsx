import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';

import { MissingPage } from '@/components/layout/MissingPage';
import { type Rental, rentalById } from '@/db/reads/rentals';
import { useFirstAnswer } from '@/features/entries/deferred';
import { useLog } from '@/store/queries/useLog';

import { RentalGate } from './RentalGate';

export type RentalFormProps = { rental: Rental; /** Of the part of it that the address names. */ id?: string };

/** Shows a form about the contract that the address names, as that was when the form opened. */
export function RentalLoader({ Form }: { Form: ComponentType<RentalFormProps> }) {
  const { contractId = '', id } = useLocalSearchParams<{ contractId?: string; id?: string }>();
  const rental = useFirstAnswer(useLog(rentalById, contractId));
  if (!rental) return <MissingPage record={rental} />;
  return (
    <RentalGate rental={rental}>
      <Form rental={rental} id={id} />
    </RentalGate>
  );
}
