import type { Rental } from '@/db/reads/rentals';
import { signedContract } from '@/domain/rentals/signatures';
import { grid, html, type Printable } from '@/features/documents';
import { type Format, joinDetails } from '@/i18n/format';

import { closingFacts, contractTerms, extensionFacts } from '../rentalText';
import { contractReference, documentSection, factSection, partiesSection, signatureLines } from './documentParts';

/** Above the signature stands only what was signed. Later extensions and the distance driven follow it. */
export async function contractDocument(format: Format, rental: Rental): Promise<Printable> {
  const { t, day, money } = format;
  const { contract, instalments, lessor } = rental;
  const signed = signedContract(contract);
  const extensions = signed ? extensionFacts(format, rental, signed.signature.at) : [];
  const schedule = documentSection(
    t('rental.payments'),
    grid(
      [t('reminder.dueDate'), t('field.amount')],
      instalments.map(({ dueDate, amount }) => [day(dueDate), money(amount)]),
    ),
  );
  return {
    title: t('rental.contract'),
    subtitle: joinDetails(
      contractReference(format, rental),
      contract.state === 'cancelled' && t('rental.state.cancelled'),
    ),
    body: html`${[
      partiesSection(format, rental),
      factSection(t('rental.conditions'), contractTerms(format, { ...rental, contract: signed ?? contract })),
      extensions.length === 0 && schedule,
      lessor.terms && documentSection(t('rental.lessor.terms'), html`<p>${lessor.terms}</p>`),
      await signatureLines(format, rental, signed?.signature.fileId, signed?.signature.at),
      factSection(t('rental.sinceSigning'), extensions),
      extensions.length > 0 && schedule,
      factSection(t('rental.distance.title'), closingFacts(format, rental, rental.reports)),
    ]}`,
  };
}
